import { groupBy } from '@equestrian/core/lists/groupBy';
import type { Combination } from '@equestrian/core/api/imports';
import { randomUUID } from 'node:crypto';
import type { ListedRide } from '../../documents/startList/readStartList';
import type { Ride } from '../entries/rides';
import type { Match } from './matchRides';
import { betterSpelling, combinationKey, nameKey } from './spelling';

/** A rider or a horse. Its tag, an email address or a bridle number, tells namesakes apart. */
export interface Identity<Tag> {
  id: string;
  name: string;
  tag: Tag | null;
  /** As the event has it now; undefined for a new one. */
  before?: { name: string; tag: Tag | null };
}

interface Kind<Tag> {
  idOf(ride: Ride): string;
  nameOf(ride: Combination): string;
  tagOf(ride: Ride | ListedRide): Tag | null;
}

export const RIDERS: Kind<string> = {
  idOf: (ride) => ride.riderId,
  nameOf: (ride) => ride.riderName,
  tagOf: (ride) => ride.email,
};

export const HORSES: Kind<number> = {
  idOf: (ride) => ride.horseId,
  nameOf: (ride) => ride.horseName,
  tagOf: (ride) => ride.bridleNo,
};

/** Decides which rider, or which horse, each row means. Returns a function from a row to its identity. */
export function identify<Tag>(kind: Kind<Tag>, matches: Match[], heldRides: Ride[]): (match: Match) => Identity<Tag> {
  const held = new Map<string, Identity<Tag>>();
  for (const ride of heldRides) {
    const before = { name: kind.nameOf(ride), tag: kind.tagOf(ride) };
    held.set(kind.idOf(ride), { id: kind.idOf(ride), ...before, before });
  }
  const heldIn = (ride: Ride | undefined): Identity<Tag> | undefined => ride && held.get(kind.idOf(ride));
  const heldByCombination = groupBy(heldRides, combinationKey);
  const byName = groupBy(held.values(), ({ name }) => nameKey(name));
  const byNameAndTag = groupBy(held.values(), ({ name, tag }) => `${nameKey(name)}\t${tag}`);
  const listedNames = new Set(matches.map(({ listed }) => nameKey(kind.nameOf(listed))));

  const combinations = [...groupBy(matches, ({ listed }) => combinationKey(listed))].map(([key, rows]) => {
    const name = kind.nameOf(rows[0].listed);
    const tag = rows.map(({ listed }) => kind.tagOf(listed)).find((each) => each !== null) ?? null;
    const entered = [...rows.map((row) => row.held), ...(heldByCombination.get(key) ?? [])].flatMap(
      (ride) => heldIn(ride) ?? [],
    );
    const own = entered.find((each) => nameKey(each.name) === nameKey(name));
    // A correction renames, unless the file still uses the old spelling for another ride.
    const misspelt = entered.find((each) => !listedNames.has(nameKey(each.name)));
    return { key, name, tag, own, misspelt, group: `${nameKey(name)}\t${tag}` };
  });
  type Listed = (typeof combinations)[number];

  const chosen = new Map<string, Identity<Tag>>();
  const claimed = new Set<Identity<Tag>>();
  function claim({ name, tag }: Listed, candidates: (Identity<Tag> | undefined)[]): Identity<Tag> {
    const identity = candidates.find((each) => each && !claimed.has(each)) ?? { id: randomUUID(), name, tag };
    const namesakes = byName.get(nameKey(name));
    if (!namesakes) byName.set(nameKey(name), [identity]);
    else if (!identity.before || nameKey(identity.name) !== nameKey(name)) namesakes.push(identity);
    claimed.add(identity);
    return Object.assign(identity, { name: betterSpelling(identity.name, name), tag: tag ?? identity.tag });
  }
  function onlyOneCalled(name: string): Identity<Tag> | undefined {
    const namesakes = byName.get(nameKey(name));
    return namesakes?.length === 1 ? namesakes[0] : undefined;
  }

  // Rows that the event already has choose first, so that a newcomer never takes over their rider or horse.
  const knownFirst = [...combinations].sort((a, b) => Number(!a.own) - Number(!b.own));
  for (const [group, members] of groupBy(
    knownFirst.filter(({ tag }) => tag !== null),
    (each) => each.group,
  )) {
    const untagged = onlyOneCalled(members[0].name);
    const identity = claim(members[0], [
      ...members
        .map(({ own }) => own)
        .sort((a, b) => Number(a?.tag !== members[0].tag) - Number(b?.tag !== members[0].tag)),
      byNameAndTag.get(group)?.[0],
      ...members.map(({ misspelt }) => misspelt),
      untagged?.tag === null ? untagged : undefined,
    ]);
    for (const { key } of members) chosen.set(key, identity);
  }
  for (const listed of knownFirst.filter(({ tag }) => tag === null)) {
    const known = listed.own ?? onlyOneCalled(listed.name);
    chosen.set(listed.key, known && claimed.has(known) ? known : claim(listed, [known, listed.misspelt]));
  }

  return ({ listed }) => {
    const identity = chosen.get(combinationKey(listed));
    if (!identity) throw new Error('That row was not among those identified.');
    return identity;
  };
}
