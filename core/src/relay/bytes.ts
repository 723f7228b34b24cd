/** A whole number, seven bits to a byte, low bits first. */
export const numberBytes = (value: number): number[] =>
  value < 128 ? [value] : [128 + (value % 128), ...numberBytes(Math.floor(value / 128))];

export const listBytes = <Item>(items: readonly Item[], bytesOf: (item: Item) => number[]): number[] => [
  ...numberBytes(items.length),
  ...items.flatMap(bytesOf),
];

/** Reads what the functions above wrote, and throws at the end of the bytes. */
export class ByteReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  take(count: number): Uint8Array {
    if (this.offset + count > this.bytes.length) throw new RangeError('The bytes end too soon.');
    return this.bytes.slice(this.offset, (this.offset += count));
  }

  number(): number {
    const [byte = 0] = this.take(1);
    return byte < 128 ? byte : byte - 128 + 128 * this.number();
  }

  list<Item>(read: () => Item): Item[] {
    const items: Item[] = [];
    for (let left = this.number(); left > 0; left -= 1) items.push(read());
    return items;
  }

  oneOf<Item>(items: readonly Item[]): Item {
    const item = items[this.number()];
    if (item === undefined) throw new RangeError('There is no such choice.');
    return item;
  }
}
