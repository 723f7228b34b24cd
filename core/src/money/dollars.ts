/** "$1,250.50". */
export function formatDollars(cents: number): string {
  return `$${(cents / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}

/** An amount as people type it: "45", "$45.5", "1,250.00", "free". Null for anything else, such as "45,50". */
export function centsIn(typed: string): number | null {
  const text = typed.trim().toLowerCase();
  if (text === 'free') return 0;
  const match = /^(?:a?\$)?\s*(?=\.?\d)(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/.exec(text);
  if (!match) return null;
  const [, dollars = '', cents = ''] = match;
  return Number(dollars.replaceAll(',', '')) * 100 + Number(cents.padEnd(2, '0'));
}
