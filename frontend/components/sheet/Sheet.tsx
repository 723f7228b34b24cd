import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { judging } from '../../hooks/judging/engine';
import { OpenSheet } from '../../hooks/sheet/openSheet';
import { OpenSheetContext, useSheetState } from '../../hooks/sheet/useSheetState';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import type { Folder } from '../../offline/sheets/folder';
import type { SheetRef } from '../../offline/storage/keys';
import { AboveKeyboard } from '../../platform/AboveKeyboard';
import { useKeepAwake } from '../../platform/keepAwake';
import { useHabit } from '../../store/judgeHabits';
import { InSunlight, themedStyles } from '../theme/useTheme';
import { SheetDialogs } from './dialogs/SheetDialogs';
import { FolderContext } from './folder';
import { layoutFor } from './layout';
import { LockedPanel } from './LockedPanel';
import { MovementList } from './MovementList';
import { Notices } from './Notices';
import { Pad } from './pad/Pad';
import { RideList } from './RideList';
import { SheetActions } from './SheetActions';
import { SheetHeader } from './SheetHeader';
import { TapShield } from './TapShield';

/** `folder` is null for the practice sheet. */
export function Sheet({ folder, folderId, sheetId }: SheetRef & { folder: Folder | null }): ReactNode {
  useKeepAwake();
  const judgeName = folder?.judge?.name ?? '';
  const open = useMemo(() => {
    const sheet = judging.store.sheet({ folderId, sheetId });
    return sheet?.test && new OpenSheet({ ...sheet, test: sheet.test }, judgeName);
  }, [folderId, sheetId, judgeName]);
  useLayoutEffect(() => open?.watch(), [open]);
  const sunlight = useHabit(judgeName, 'sunlight');
  if (!open) return null;
  return (
    <InSunlight value={sunlight}>
      <FolderContext value={folder}>
        <OpenSheetContext value={open}>
          <Panes />
          <TapShield key={sheetId} />
          <SheetDialogs />
        </OpenSheetContext>
      </FolderContext>
    </InSunlight>
  );
}

/** Every layout is the same tree, so that turning the tablet or raising its keyboard never takes the focus away. */
function Panes(): ReactNode {
  const styles = useStyles();
  const layout = layoutFor(useWindowDimensions());
  const { left, right, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { locked, isPractice } = useSheetState(({ sheet }) => ({
    locked: sheet.locked,
    isPractice: sheet.kind === 'practice',
  }));
  const isPainted = useAfterPaint();
  const isBeside = layout === 'three panes' || layout === 'two panes';
  return (
    <AboveKeyboard style={styles.page}>
      <SheetHeader layout={layout} />
      <View
        role="main"
        style={[
          styles.panes,
          isBeside && styles.beside,
          { paddingLeft: left, paddingRight: right, paddingBottom: bottom },
        ]}
      >
        {layout === 'three panes' && !isPractice && <View style={styles.rides}>{isPainted && <RideList />}</View>}
        <View style={styles.movements}>
          <Notices />
          <MovementList />
          {!locked && layout !== 'phone' && <SheetActions />}
        </View>
        <View style={[styles.pad, isBeside ? styles.padBeside : styles.padBelow]}>
          {locked ? <LockedPanel /> : <Pad layout={layout} hearsKeys={isFocused} />}
        </View>
      </View>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { backgroundColor: colours.page },
  panes: { flex: 1 },
  beside: { flexDirection: 'row' },
  rides: {
    width: '19%',
    maxWidth: 300,
    borderRightWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.bar,
  },
  movements: { flex: 1, minHeight: 132 },
  pad: { borderColor: colours.border, backgroundColor: colours.bar },
  padBeside: { width: '36%', minWidth: 400, maxWidth: 520, borderLeftWidth: 1 },
  padBelow: { flexShrink: 1, borderTopWidth: 1 },
}));
