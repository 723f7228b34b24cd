import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { judging } from '../../hooks/judging/engine';
import { useStorageState } from '../../hooks/judging/useFolders';
import { useSheetState, useThisSheet } from '../../hooks/sheet/useSheetState';
import { confirm } from '../../store/confirm';
import { Banner } from '../feedback/Banner';
import { Button } from '../primitives/Button';
import { space } from '../theme/scales';

const SINCE_MARKED = {
  changed: 'The office changed this ride or its test after you began. Finish as usual: the organiser will check it.',
  gone: 'This ride is no longer on your list. Your marks are kept, and the organiser will check them.',
};

const DROP_AMENDMENT = {
  title: 'Drop this amendment?',
  message: 'The sheet goes back to what was submitted.',
  confirmLabel: 'Drop amendment',
  cancelLabel: 'Keep amending',
  danger: true,
};

/** Whatever is out of the ordinary about this sheet, the most urgent first. */
export function Notices(): ReactNode {
  const open = useThisSheet();
  // Any sheet's failure shows here, since the judge may have moved on from it.
  const { failing } = useStorageState();
  const news = useSheetState(({ sheet }) => ({
    hasSetAside: sheet.hasSetAside,
    amending: sheet.amending,
    message: sheet.locked ? null : sheet.message,
    sinceMarked: sheet.locked ? null : sheet.sinceMarked,
    isScratched: sheet.ride.scratched,
  }));
  if (!failing && !Object.values(news).some(Boolean)) return null;
  const dropAmendment = async (): Promise<void> => {
    if (await confirm(DROP_AMENDMENT)) judging.actions.cancelAmendment(open.ref);
  };
  return (
    <ScrollView style={styles.port} contentContainerStyle={styles.notices} keyboardShouldPersistTaps="always">
      {failing && (
        <Banner
          tone="error"
          title="This device is not saving"
          message="Keep marking, and do not close the app. Saving is tried again every second. If this stays, copy the marks to paper."
        />
      )}
      {news.hasSetAside && (
        <Banner
          tone="warning"
          title="There is another version of this sheet"
          message="It was marked in another tab, and has been kept."
        >
          <Button label="Compare" variant="outlined" size="small" onPress={() => open.show('versions')} />
        </Banner>
      )}
      {news.amending && (
        <Banner title="Amending a submitted sheet" message="The original stands until the organiser accepts this.">
          <Button label="Drop amendment" variant="outlined" size="small" onPress={dropAmendment} />
        </Banner>
      )}
      {news.message && <Banner tone="warning" message={news.message} />}
      {news.sinceMarked && <Banner tone="warning" message={SINCE_MARKED[news.sinceMarked]} />}
      {news.isScratched && (
        <Banner tone="warning" message="This ride is scratched. Check the bridle number before you mark it." />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  port: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  notices: { gap: space.sm, padding: space.md, paddingBottom: space.xs },
});
