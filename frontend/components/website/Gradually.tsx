import { useState, type ReactNode } from 'react';
import { Button } from '../primitives/Button';
import { List } from '../primitives/ListRow';

const AT_A_TIME = 30;

/** A list that may be years long, drawn a few rows at a time. */
export function Gradually<Item>({
  items,
  row,
}: {
  items: Item[];
  row: (item: Item, index: number) => ReactNode;
}): ReactNode {
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <>
      <List>{items.slice(0, shown).map(row)}</List>
      {items.length > shown && (
        <Button
          label={`Show more (${items.length - shown} left)`}
          variant="outlined"
          onPress={() => setShown(2 * shown)}
        />
      )}
    </>
  );
}
