import { MOVEMENT_LIMIT } from '@equestrian/core/api/tests';
import { blankRow, type TestValues } from '@equestrian/core/tests/testForm';
import type { ReactNode } from 'react';
import { useController, type UseFieldArrayReturn } from 'react-hook-form';
import { confirm } from '../../../store/confirm';
import { FormNumber, FormText } from '../../forms/fields';
import { Button } from '../../primitives/Button';
import { Chip } from '../../primitives/Choices';
import { IconButton } from '../../primitives/IconButton';
import { List } from '../../primitives/ListRow';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { space } from '../../theme/scales';
import type { EditorForm } from './editorForm';

interface MovementFieldsProps {
  form: EditorForm;
  index: number;
  onInsert?: (collective: boolean) => void;
  onRemove: () => void;
}

function MovementFields({ form, index, onInsert, onRemove }: MovementFieldsProps): ReactNode {
  const no = index + 1;
  const { field: collective } = useController({ control: form.control, name: `movements.${index}.collective` });
  const { field: text } = useController({ control: form.control, name: `movements.${index}.text` });

  async function remove(): Promise<void> {
    const question = { title: `Remove movement ${no}?`, message: text.value, confirmLabel: 'Remove', danger: true };
    if (!text.value || (await confirm(question))) onRemove();
  }

  return (
    <Row wrap gap="sm" justify="flex-end" role="group" aria-label={`Movement ${no}`} style={{ padding: space.md }}>
      <Row gap="sm" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 300 }}>
        <Text variant="strong" colour="green" tabular centred style={{ minWidth: 28 }}>
          {no}
        </Text>
        <Column grow>
          <FormText
            form={form}
            name={`movements.${index}.text`}
            label={`Wording of movement ${no}`}
            hideLabel
            multiline
            placeholder={collective.value ? 'Collective, such as Paces' : 'Letters and movement'}
            style={{ minHeight: 48, paddingVertical: space.xs }}
          />
        </Column>
      </Row>
      <Row wrap gap="sm" justify="flex-end" style={{ flexShrink: 1 }}>
        <Column style={{ width: 84 }}>
          <FormNumber
            form={form}
            name={`movements.${index}.coefficient`}
            label={`Coefficient of movement ${no}`}
            hideLabel
            icon="close"
            selectTextOnFocus
          />
        </Column>
        <Chip
          role="checkbox"
          label="Collective"
          icon={collective.value ? 'check-box' : 'check-box-outline-blank'}
          chosen={collective.value}
          onPress={() => collective.onChange(!collective.value)}
        />
        <IconButton
          icon="add"
          label={`Insert a row above movement ${no}`}
          disabled={!onInsert}
          onPress={() => onInsert?.(collective.value)}
        />
        <IconButton icon="delete-outline" label={`Remove movement ${no}`} onPress={remove} />
      </Row>
    </Row>
  );
}

export function MovementRows({
  form,
  rows,
}: {
  form: EditorForm;
  rows: UseFieldArrayReturn<TestValues, 'movements'>;
}): ReactNode {
  const isFull = rows.fields.length >= MOVEMENT_LIMIT;
  const insert = (index: number, collective: boolean): void => rows.insert(index, blankRow(collective));
  // A new movement goes ahead of the collectives, which close a test.
  const afterMovements = rows.fields.findLastIndex(({ collective }) => !collective) + 1;
  return (
    <>
      {rows.fields.length > 0 && (
        <List>
          {rows.fields.map(({ id }, index) => (
            <MovementFields
              key={id}
              form={form}
              index={index}
              onInsert={isFull ? undefined : (collective) => insert(index, collective)}
              onRemove={() => rows.remove(index)}
            />
          ))}
        </List>
      )}
      <Row wrap gap="sm">
        <Button
          label="Add movement"
          icon="add"
          variant="tinted"
          size="small"
          disabled={isFull}
          onPress={() => insert(afterMovements, false)}
        />
        <Button
          label="Add collective"
          icon="add"
          variant="tinted"
          size="small"
          disabled={isFull}
          onPress={() => insert(rows.fields.length, true)}
        />
      </Row>
    </>
  );
}
