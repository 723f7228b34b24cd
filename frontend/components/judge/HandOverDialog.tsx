import { line } from '@equestrian/core/api/common';
import type { Judge } from '@equestrian/core/api/judges';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { judging } from '../../hooks/judging/engine';
import { useDeviceWrite } from '../../hooks/useDeviceWrite';
import { useWriteForm } from '../../hooks/useWriteForm';
import type { Folder } from '../../offline/sheets/folder';
import type { SheetJudge } from '../../offline/sheets/record';
import { standInFor } from '../../store/standIns';
import { Dialog } from '../feedback/Dialog';
import { FormChoice, FormText } from '../forms/fields';
import { FormDialog } from '../forms/FormDialog';
import { List, ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';

const Substitute = z.object({ name: line("the substitute's name"), replaces: z.string('Choose a judge.') });

interface HandOverProps {
  folder: Folder;
  onClose: () => void;
}

async function handTo(folder: Folder, judge: SheetJudge): Promise<void> {
  const problem = judging.actions.handTo(folder.id, judge);
  if (problem) throw new Error(problem);
}

function classesOf({ assignments }: Judge, { classes }: Folder): string {
  const names = classes.flatMap(({ id, name }) =>
    assignments.filter(({ classId }) => classId === id).map(({ position }) => `${name} at ${position}`),
  );
  return names.join(', ') || 'No classes';
}

/** Says who is judging on a tablet that holds the whole event. It needs no signal. */
export function HandOverDialog({ folder, onClose }: HandOverProps): ReactNode {
  const [isSubstitute, setSubstitute] = useState(false);
  const handOver = useDeviceWrite((judge: SheetJudge) => handTo(folder, judge));
  if (isSubstitute) return <SubstituteDialog folder={folder} onClose={onClose} />;
  return (
    <Dialog title="Who is judging?" onClose={onClose}>
      <Text colour="muted">Sheets submitted from now on carry this name.</Text>
      <List>
        {folder.judges.map((judge) => (
          <ListRow
            key={judge.id}
            icon="person"
            title={judge.name}
            subtitle={classesOf(judge, folder)}
            onPress={() => handOver.send({ id: judge.id, name: judge.name }, onClose)}
          />
        ))}
        <ListRow
          icon="person-add"
          tone="neutral"
          title="A substitute"
          subtitle="Anyone taking over another judge’s classes"
          onPress={() => setSubstitute(true)}
        />
      </List>
    </Dialog>
  );
}

function SubstituteDialog({ folder, onClose }: HandOverProps): ReactNode {
  const form = useWriteForm({
    schema: Substitute,
    defaultValues: { name: '' },
    write: useDeviceWrite(async ({ name, replaces }: z.infer<typeof Substitute>) => {
      await handTo(folder, { id: null, name });
      standInFor(folder.id, replaces);
    }),
    onDone: onClose,
  });
  const judges = folder.judges.map((each) => ({
    value: each.id,
    label: each.name,
    description: classesOf(each, folder),
  }));
  return (
    <FormDialog form={form} title="A substitute" submitLabel="Hand over" onClose={onClose}>
      <FormText
        form={form}
        name="name"
        label="Substitute’s name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
      />
      <FormChoice form={form} name="replaces" label="Standing in for" layout="list" options={judges} />
    </FormDialog>
  );
}
