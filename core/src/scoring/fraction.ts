/** An exact non-negative ratio. In floating point 94.5 of 160 rounds to 59.062; it is 59.063. */
export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

export const toThousandths = (amount: number): number => Math.round(amount * 1000);
export const fromThousandths = (thousandths: number): number => thousandths / 1000;

export function fraction(numerator: number, denominator = 1): Fraction {
  return { numerator: BigInt(numerator), denominator: BigInt(denominator) };
}

export function roundHalfUp({ numerator, denominator }: Fraction): number {
  return Number((2n * numerator + denominator) / (2n * denominator));
}

export function mean(values: readonly Fraction[]): Fraction {
  const sum = values.reduce((a, b) => ({
    numerator: a.numerator * b.denominator + b.numerator * a.denominator,
    denominator: a.denominator * b.denominator,
  }));
  return { ...sum, denominator: sum.denominator * BigInt(values.length) };
}

export function compare(a: Fraction, b: Fraction): number {
  return Math.sign(Number(a.numerator * b.denominator - b.numerator * a.denominator));
}

export function median(values: readonly Fraction[]): Fraction {
  const sorted = [...values].sort(compare);
  return mean(sorted.slice((sorted.length - 1) >> 1, (sorted.length >> 1) + 1));
}
