import type { ClubColours } from './colours';

/** Pairs that look well together, as a start. A club may type any others. */
export const COLOUR_PRESETS: (ClubColours & { name: string })[] = [
  { name: 'Hunter green', brand: '#1f5c46', accent: '#d9a441' },
  { name: 'Navy', brand: '#1b2f5b', accent: '#e0b658' },
  { name: 'Burgundy', brand: '#6e1e32', accent: '#e9c9a3' },
  { name: 'Ochre', brand: '#a8481c', accent: '#f4c95d' },
  { name: 'Jacaranda', brand: '#54408f', accent: '#f2b8c6' },
  { name: 'Reef', brand: '#0b6477', accent: '#ff9770' },
  { name: 'Wattle', brand: '#f2c230', accent: '#1e4d2b' },
  { name: 'Charcoal', brand: '#24272b', accent: '#d64545' },
];
