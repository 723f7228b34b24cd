import { scorePanel, type PanelScore, type PanelSheet } from './panel';
import { placeRides, type Placing } from './placings';
import { POSITIONS, type PanelRounding, type Position, type TieBreak } from './vocabulary';

export interface CollationRules {
  /** The positions that have a judge assigned. */
  positions: readonly Position[];
  tieBreak: TieBreak;
  panelRounding: PanelRounding;
}

export interface RideToCollate {
  nonCompetitive: boolean;
  sheets: readonly PanelSheet[];
}

export interface Collation<Ride> {
  positions: Position[];
  rides: (Ride & PanelScore & Placing)[];
}

/** A position with a sheet stays on the panel after its judge is unassigned, so that no mark drops out unseen. */
export function panelOf(assigned: readonly Position[], sheets: readonly { position: Position }[]): Position[] {
  const used = new Set([...assigned, ...sheets.map((sheet) => sheet.position)]);
  return used.size > 0 ? POSITIONS.filter((position) => used.has(position)) : ['C'];
}

function listingGroup({ place, percent, missing }: PanelScore & Placing): number {
  if (place !== null) return 0;
  if (percent !== null) return 1;
  return missing.length === 0 ? 2 : 3;
}

/** Scores and places a class: placed rides first, then non-competitive, unfinished and awaited ones. */
export function collateClass<Ride extends RideToCollate>(
  rules: CollationRules,
  rides: readonly Ride[],
): Collation<Ride> {
  const positions = panelOf(
    rules.positions,
    rides.flatMap(({ sheets }) => sheets),
  );
  const unplaced: Placing = { place: null, tieBrokenBy: null };
  const scored = rides.map((ride) =>
    Object.assign({}, ride, scorePanel(positions, ride.sheets, rules.panelRounding), unplaced),
  );
  placeRides(scored, rules.tieBreak);
  const listed = scored.sort(
    (a, b) =>
      listingGroup(a) - listingGroup(b) || (a.place ?? 0) - (b.place ?? 0) || (b.percent ?? 0) - (a.percent ?? 0),
  );
  return { positions, rides: listed };
}
