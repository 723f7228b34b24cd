import { OUTCOME_LABELS } from '@equestrian/core/scoring/vocabulary';
import { formatPercent } from '@equestrian/core/scoring/wording';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useJudgeHabit, useSettledState, useSheetState, useThisSheet } from '../../hooks/sheet/useSheetState';
import { useGo } from '../../navigation/useGo';
import { Island } from '../../platform/Island';
import { Icon } from '../primitives/Icon';
import { IconButton, OnGreenHeader } from '../primitives/IconButton';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { radius, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { horseOf } from './folder';
import type { Layout } from './layout';

const LARGEST_TEXT = 1.4;

/** Who is riding, how they stand and whether it is saved. It never scrolls away. */
export function SheetHeader({ layout }: { layout: Layout }): ReactNode {
  const styles = useStyles();
  const go = useGo();
  const open = useThisSheet();
  const insets = useSafeAreaInsets();
  const { ride, isPractice } = useSheetState(({ sheet }) => ({
    ride: sheet.ride,
    isPractice: sheet.kind === 'practice',
  }));
  const isPhone = layout === 'phone';
  const where = isPractice ? 'Counts for nothing' : `${ride.className} at ${ride.position}`;
  const about = [ride.riderName, (layout === 'three panes' || !ride.riderName) && where].filter(Boolean).join(' · ');
  const standing = (
    <Row gap="lg" justify="space-between">
      <Total isSmall={layout !== 'three panes'} />
      <SaveState />
    </Row>
  );
  return (
    <OnGreenHeader value>
      <StatusBar style="light" />
      <View
        role="banner"
        style={[
          styles.header,
          {
            paddingTop: insets.top + space.sm,
            paddingLeft: insets.left + space.md,
            paddingRight: insets.right + space.md,
          },
        ]}
      >
        <Row gap={isPhone ? 'sm' : 'md'}>
          <IconButton icon="arrow-back" label="Back" onPress={go.back} />
          {ride.bridleNo !== null && (
            <View
              accessible
              role="img"
              aria-label={`Bridle number ${ride.bridleNo}`}
              style={[styles.bridle, !isPhone && styles.largeBridle]}
            >
              <Text variant={isPhone ? 'title' : 'headline'} tabular maxFontSizeMultiplier={LARGEST_TEXT}>
                {ride.bridleNo}
              </Text>
            </View>
          )}
          <Column gap="none" grow>
            <Text
              variant={isPhone ? 'strong' : 'title'}
              colour="onHeader"
              level={1}
              numberOfLines={1}
              maxFontSizeMultiplier={LARGEST_TEXT}
            >
              {horseOf(ride)}
            </Text>
            <Text variant="small" colour="onHeader" numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT}>
              {about}
            </Text>
          </Column>
          {!isPhone && standing}
          {layout !== 'three panes' && !isPractice && (
            <IconButton icon="format-list-numbered" label="Running order" onPress={() => open.show('rides')} />
          )}
          <IconButton icon="more-horiz" label="Sheet options" onPress={() => open.show('options')} />
        </Row>
        {isPhone && standing}
      </View>
    </OnGreenHeader>
  );
}

function Total({ isSmall }: { isSmall: boolean }): ReactNode {
  const styles = useStyles();
  const hidesPercent = useJudgeHabit('hidesPercent');
  const { total, maxPoints, outcome, percent, percentSoFar } = useSettledState(({ score }) => score);
  const words = { colour: 'onHeader', tabular: true, maxFontSizeMultiplier: LARGEST_TEXT } as const;
  const variant = isSmall ? 'heading' : 'title';
  return (
    <Row gap="lg">
      <Text {...words} variant={variant} testID="total">
        {total}
        <Text {...words} variant="small">{` of ${maxPoints}`}</Text>
      </Text>
      {outcome !== 'completed' ? (
        <View role="alert" style={styles.outcome}>
          <Text variant="label" colour="error" testID="outcome" maxFontSizeMultiplier={LARGEST_TEXT}>
            {OUTCOME_LABELS[outcome]}
          </Text>
        </View>
      ) : (
        !hidesPercent &&
        percentSoFar !== null && (
          <Text {...words} variant={variant} testID="percent">
            {formatPercent(percentSoFar)}
            <Text {...words} variant="small">
              {percent === null ? ' so far' : ''}
            </Text>
          </Text>
        )
      )}
    </Row>
  );
}

const SAVE_WORDS = { saved: 'Saved', saving: 'Saving', failed: 'Not saved' };

function SaveState(): ReactNode {
  const styles = useStyles();
  const saveState = useSheetState(({ sheet }) => sheet.saveState);
  const hasFailed = saveState === 'failed';
  const ink = hasFailed ? 'error' : 'onHeader';
  const words = (
    <>
      <Icon name={hasFailed ? 'error' : saveState === 'saved' ? 'check-circle' : 'pending'} size={18} colour={ink} />
      <Text variant="label" colour={ink} testID="save-state" maxFontSizeMultiplier={LARGEST_TEXT}>
        {SAVE_WORDS[saveState]}
      </Text>
    </>
  );
  // A failure takes the room that it needs.
  return (
    <View style={[styles.saveState, hasFailed && styles.failed]}>{hasFailed ? words : <Island>{words}</Island>}</View>
  );
}

const useStyles = themedStyles((colours) => {
  const pill = { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.pill };
  return {
    header: { gap: space.xs, paddingBottom: space.sm, backgroundColor: colours.header },
    bridle: {
      minWidth: 44,
      minHeight: 44,
      paddingHorizontal: space.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      backgroundColor: colours.card,
    },
    largeBridle: { minWidth: 68, minHeight: 54 },
    outcome: { ...pill, backgroundColor: colours.errorTint },
    saveState: {
      ...pill,
      minWidth: 98,
      minHeight: 30,
      justifyContent: 'center',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      borderWidth: 1,
      borderColor: colours.headerWash,
    },
    failed: { backgroundColor: colours.errorTint },
  };
});
