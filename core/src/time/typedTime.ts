/** "HH:mm" for a time typed in a form: "9", "0930", "9.30am", "2:15 p.m.". Null for anything else. */
export function typedTime(typed: string): string | null {
  const match = /^(\d\d?)(?:[:.]?([0-5]\d))?\s*(?:([ap])\.?(?:m\.?)?)?$/.exec(typed.trim().toLowerCase());
  if (!match) return null;
  const [, written, minute = '00', half] = match;
  const hour = Number(written);
  if (hour > (half === 'a' ? 12 : 23)) return null;
  const onTheDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(onTheDay).padStart(2, '0')}:${minute}`;
}
