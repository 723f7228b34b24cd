import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SettingContext, useGo } from '../../navigation/useGo';
import { IconButton, OnGreenHeader } from '../primitives/IconButton';
import { DemoMark } from '../primitives/Logo';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { radius, size, space } from '../theme/scales';
import { themedStyles, useIsWide } from '../theme/useTheme';
import { Bell } from './Bell';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s. */
  actions?: ReactNode;
}

/** Green for judges and organisers. For a rider it is a white bar on a phone, and a plain title under the top bar. */
export function PageHeader({ title, subtitle, actions, maxWidth }: PageHeaderProps & { maxWidth: number }): ReactNode {
  const styles = useStyles();
  const go = useGo();
  const { role, isDestination, isFullScreen } = use(SettingContext);
  const { top } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const isGreen = role !== 'rider';
  const isUnderTopBar = !isGreen && isWide && !isFullScreen;
  const ground = isUnderTopBar ? styles.open : [isGreen ? styles.green : styles.bar, { paddingTop: top }];
  return (
    <OnGreenHeader value={isGreen}>
      <View style={[styles.header, ground]}>
        {isGreen && isFocused && !isWide && <StatusBar style="light" />}
        {isGreen && <View style={styles.circle} />}
        <Row style={[styles.content, { maxWidth: isGreen ? size.content : maxWidth }]}>
          {!isDestination && (
            <IconButton icon="arrow-back" label="Back" onPress={go.back} style={isUnderTopBar && styles.raised} />
          )}
          <Column gap="none" grow>
            <Text
              variant={isUnderTopBar ? 'headline' : isWide || isDestination ? 'title' : 'heading'}
              colour={isGreen ? 'onHeader' : 'text'}
              level={1}
              numberOfLines={2}
            >
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="small" colour={isGreen ? 'onHeader' : 'muted'} numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </Column>
          <Row gap="sm">
            {isDestination && !isWide && <DemoMark />}
            {actions}
            {isDestination && !isUnderTopBar && <Bell />}
          </Row>
        </Row>
      </View>
    </OnGreenHeader>
  );
}

const useStyles = themedStyles((colours) => ({
  header: { alignItems: 'center', overflow: 'hidden' },
  green: { backgroundColor: colours.header },
  bar: { backgroundColor: colours.bar, borderBottomWidth: 1, borderColor: colours.border },
  open: { paddingTop: space.md },
  raised: { backgroundColor: colours.card, borderWidth: 1, borderColor: colours.border },
  content: { width: '100%', minHeight: size.topBar, paddingHorizontal: space.gutter, paddingVertical: space.md },
  circle: {
    position: 'absolute',
    top: -70,
    right: -30,
    width: 190,
    height: 190,
    opacity: 0.5,
    borderRadius: radius.pill,
    backgroundColor: colours.headerWash,
  },
}));
