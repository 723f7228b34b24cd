import { clockTime, type Zone } from '@equestrian/core/time/zones';
import { memo, use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { isUnfinished, nearbyRides } from '../../hooks/sheet/nearbyRides';
import { useThisSheet } from '../../hooks/sheet/useSheetState';
import type { SheetSummary } from '../../offline/sheets/view';
import { SheetStatusPill } from '../judge/SheetStatusPill';
import { Pill } from '../primitives/Pill';
import { Tap } from '../primitives/Tap';
import { Text } from '../primitives/Text';
import { radius, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { FolderContext, horseOf, useTurnTo } from './folder';

export function RideList(): ReactNode {
  const styles = useStyles();
  const folder = use(FolderContext);
  const { sheetId } = useThisSheet().ref;
  if (!folder) return null;
  const { nearby, unfinished } = nearbyRides(folder.sheets, sheetId);
  const heading = (words: string): ReactNode => (
    <Text variant="tag" colour="muted" level={2} style={styles.heading}>
      {words}
    </Text>
  );
  const row = (sheet: SheetSummary): ReactNode => (
    <RideRow sheet={sheet} zone={folder.event.timezone} isOpen={sheet.sheetId === sheetId} />
  );
  return (
    <ScrollView
      role="navigation"
      aria-label="Running order"
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.list}
    >
      {unfinished.length > 0 && heading('Still to finish')}
      {unfinished.map((sheet) => (
        <View key={sheet.sheetId}>{row(sheet)}</View>
      ))}
      {nearby.map((sheet, index) => (
        <View key={sheet.sheetId}>
          {sheet.ride.classId !== nearby[index - 1]?.ride.classId && heading(sheet.ride.className)}
          {row(sheet)}
        </View>
      ))}
    </ScrollView>
  );
}

interface RideRowProps {
  sheet: SheetSummary;
  zone: Zone;
  isOpen: boolean;
}

// The engine makes every summary anew when any one changes.
const looksSame = (a: RideRowProps, b: RideRowProps): boolean => JSON.stringify(a) === JSON.stringify(b);

const RideRow = memo(function RideRow({ sheet, zone, isOpen }: RideRowProps): ReactNode {
  const styles = useStyles();
  const open = useThisSheet();
  const turnTo = useTurnTo();
  const { ride } = sheet;
  const isLeftUnfinished = !isOpen && sheet.status === 'draft';
  const turn = (): void => (isOpen ? open.show(null) : turnTo(sheet.sheetId));
  return (
    <Tap
      aria-current={isOpen}
      onPress={turn}
      style={[styles.row, isOpen && styles.open, !isOpen && isUnfinished(sheet) && styles.unfinished]}
    >
      <View style={styles.number}>
        <Text variant="heading" colour={isOpen ? 'green' : 'text'} tabular>
          {ride.bridleNo ?? '–'}
        </Text>
        {ride.startTime && <StartTime instant={ride.startTime} zone={zone} />}
      </View>
      <View style={styles.names}>
        <Text variant="label" numberOfLines={1}>
          {horseOf(ride)}
        </Text>
        <Text variant="caption" colour="muted" numberOfLines={1}>
          {ride.riderName}
        </Text>
        {isLeftUnfinished && <Pill tone="warning" icon="edit" label="Unfinished" />}
        {sheet.status !== 'draft' && (sheet.status !== 'not-started' || ride.scratched) && (
          <SheetStatusPill sheet={sheet} />
        )}
      </View>
    </Tap>
  );
}, looksSame);

function StartTime({ instant, zone }: { instant: string; zone: Zone }): ReactNode {
  return (
    <Text variant="caption" colour="muted" tabular>
      {clockTime(instant, zone)}
    </Text>
  );
}

const useStyles = themedStyles((colours) => ({
  list: { gap: space.xs, padding: space.sm },
  heading: { padding: space.sm },
  row: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.clear,
  },
  open: { borderColor: colours.green, backgroundColor: colours.greenTint },
  unfinished: { borderColor: colours.warning },
  number: { minWidth: 42, alignItems: 'center' },
  names: { flex: 1, gap: 2, paddingTop: 2 },
}));
