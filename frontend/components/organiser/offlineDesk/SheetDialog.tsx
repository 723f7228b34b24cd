import type { SheetContent } from '@equestrian/core/api/sheets';
import { resultOf } from '@equestrian/core/sheets/compare';
import type { TypedSheet } from '@equestrian/core/sheets/typedSheet';
import { useState, type ReactNode } from 'react';
import { judging } from '../../../hooks/judging/engine';
import type { OfflineDesk } from '../../../hooks/judging/useOfflineDesk';
import { useDeviceWrite } from '../../../hooks/useDeviceWrite';
import type { Problem } from '../../../offline/actions';
import type { DeskSheet } from '../../../offline/desk/versions';
import { TypedSheetDialog } from '../../desk/TypedSheetDialog';
import { Banner } from '../../feedback/Banner';
import { Dialog } from '../../feedback/Dialog';
import { Button } from '../../primitives/Button';
import { Choices } from '../../primitives/Choices';
import { VersionsTable } from '../results/VersionsTable';
import { sheetName } from './wording';

/** A write that fails is retried, and the page says so, so the form need not stay open for it. */
async function kept(problem: Problem): Promise<void> {
  if (problem) throw new Error(problem);
  await judging.store.flush();
}

interface SheetDialogProps {
  desk: OfflineDesk;
  sheet: DeskSheet;
  onClose: () => void;
}

/** One sheet at the desk: its versions and which counts, or the form to type or correct it. */
export function SheetDialog({ desk, sheet, onClose }: SheetDialogProps): ReactNode {
  const { versions, counted, undecided, ride, test } = sheet;
  const [isTyping, setTyping] = useState(versions.length === 0);
  const type = useDeviceWrite(({ content, reason }: TypedSheet) =>
    kept(judging.desk.type(desk.folderId, sheet, content, reason)),
  );
  const choose = useDeviceWrite((content: SheetContent) => kept(judging.desk.choose(desk.folderId, sheet, content)));
  const title = sheetName(ride);
  if (isTyping) {
    const initial = counted?.content;
    return <TypedSheetDialog {...{ title, test, initial, onClose }} asksReason={!!counted} write={type} />;
  }
  const hasChoice = versions.length > 1 || versions.some(({ isSpare }) => isSpare);
  return (
    <Dialog
      title={title}
      maxWidth={720}
      onClose={onClose}
      footer={
        <>
          <Button
            label={counted ? 'Correct' : 'Type in'}
            icon="edit"
            variant="outlined"
            onPress={() => setTyping(true)}
          />
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      {hasChoice && (
        <>
          <Choices
            label="Which marks count here?"
            options={versions.map((version) => ({
              value: version,
              label: `${version.title}: ${resultOf(version).value}`,
            }))}
            value={undecided ? null : counted}
            onChange={({ content }) => choose.send(content)}
          />
          <Banner
            tone="neutral"
            message="Every version is kept and sent. Your choice is for this desk’s placings, so make it again under Results when you have signal."
          />
        </>
      )}
      <VersionsTable versions={versions} zone={desk.download.event.timezone} />
    </Dialog>
  );
}
