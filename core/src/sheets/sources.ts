/** Where a version of a sheet came from, as its history words it. */
export const VERSION_SOURCES = {
  judge: 'Submitted by the judge',
  relayed: "Relayed from the judge's tablet",
  typed: 'Typed at the desk',
  matched: 'Matched from a spare sheet',
  corrected: 'Corrected',
  moved: 'Moved here',
  rescored: 'Rescored',
  voided: 'Voided',
} as const;
export type VersionSource = keyof typeof VERSION_SOURCES;

/** Marks that reached the desk without the judge's comments and signature, which may follow. */
export const isWordless = (source: VersionSource): boolean => source === 'relayed' || source === 'typed';
