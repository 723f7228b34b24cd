import { moved } from '@equestrian/core/sites/ordering';
import { useState, type ReactNode } from 'react';
import { useDeviceWrite } from '../../hooks/useDeviceWrite';
import type { Write } from '../../hooks/useWrite';
import { Button } from '../primitives/Button';
import { List, ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { Text } from '../primitives/Text';
import { OrderedRow } from './OrderedRow';

export interface ItemDialogProps<Item> {
  /** Undefined for a new one. */
  item: Item | undefined;
  write: Write<Item>;
  removeButton: ReactNode;
  onClose: () => void;
}

interface EditedListProps<Item> {
  title: string;
  addLabel: string;
  whenEmpty: string;
  error?: string;
  items: Item[];
  describe: (item: Item) => string;
  dialog: (props: ItemDialogProps<Item>) => ReactNode;
  onChange: (items: Item[]) => void;
}

/** A short ordered list in the theme's draft, each item edited in a dialog. */
export function EditedList<Item extends { name: string }>({
  title,
  addLabel,
  whenEmpty,
  error,
  items,
  describe,
  dialog,
  onChange,
}: EditedListProps<Item>): ReactNode {
  // The item itself and not its place, since another editor may change the list while the dialog is open.
  const [open, setOpen] = useState<{ item?: Item } | null>(null);
  const place = items.findIndex((item) => JSON.stringify(item) === JSON.stringify(open?.item));
  const write = useDeviceWrite(async (edited: Item) =>
    onChange(place < 0 ? [...items, edited] : items.map((item, at) => (at === place ? edited : item))),
  );
  const onClose = (): void => setOpen(null);

  function remove(): void {
    onChange(items.filter((_, at) => at !== place));
    onClose();
  }

  return (
    <Section title={title} action={{ label: addLabel, icon: 'add', variant: 'tinted', onPress: () => setOpen({}) }}>
      {items.length === 0 ? (
        <Text colour="muted">{whenEmpty}</Text>
      ) : (
        <List>
          {items.map((item, index) => (
            <OrderedRow
              key={index}
              name={item.name}
              index={index}
              count={items.length}
              onMove={(step) => onChange(moved(items, index, step))}
            >
              <ListRow title={item.name} subtitle={describe(item)} onPress={() => setOpen({ item })} />
            </OrderedRow>
          ))}
        </List>
      )}
      {!!error && (
        <Text role="alert" variant="small" colour="error">
          {error}
        </Text>
      )}
      {open &&
        dialog({
          item: open.item,
          write,
          onClose,
          removeButton: place >= 0 && <Button label="Remove" variant="danger" onPress={remove} />,
        })}
    </Section>
  );
}
