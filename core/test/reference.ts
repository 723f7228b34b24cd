// The scoring rules again, step by step as the rule book words them, in exact arithmetic that shares nothing with core.
const gcd = (a, b) => (b === 0n ? (a < 0n ? -a : a) : gcd(b, a % b));
const reduced = (top, bottom) => [top / gcd(top, bottom), bottom / gcd(top, bottom)];

/** From the number's decimal digits, so that no floating-point product is involved. */
export function exactly(number) {
  const [whole, decimals = ''] = String(number).split('.');
  return reduced(BigInt(whole + decimals), 10n ** BigInt(decimals.length));
}

const plus = ([a, b], [c, d]) => reduced(a * d + c * b, b * d);
const minus = (x, [c, d]) => plus(x, [-c, d]);
const times = ([a, b], [c, d]) => reduced(a * c, b * d);
const over = (x, [c, d]) => times(x, [d, c]);
const sum = (values) => values.reduce(plus, exactly(0));
const average = (values) => over(sum(values), exactly(values.length));
const order = (x, y) => Math.sign(Number(minus(x, y)[0]));
const atLeastZero = (x) => (x[0] < 0n ? exactly(0) : x);

/** Half up to three decimals: long division to the fourth digit. */
function round3([top, bottom]) {
  const digits = (top * 10_000n) / bottom;
  return reduced(digits / 10n + (digits % 10n >= 5n ? 1n : 0n), 1000n);
}

const asNumber = ([top, bottom]) => Number(top) / Number(bottom);

const pointsFor = (movements, marks) =>
  sum(
    movements.map(({ no, coefficient }) =>
      times(exactly(marks.find((row) => row.no === no).mark), exactly(coefficient)),
    ),
  );

function workSheet(test, { marks, errors, technicalPenalty }) {
  const penalties = [
    ...test.errorPenalties.slice(0, errors).map((amount) => ({ amount, unit: test.errorUnit })),
    { amount: technicalPenalty, unit: test.technicalUnit },
  ];
  const countedIn = (unit) => sum(penalties.filter((each) => each.unit === unit).map(({ amount }) => exactly(amount)));
  const total = minus(pointsFor(test.movements, marks), countedIn('points'));
  const maximum = sum(test.movements.map(({ coefficient }) => exactly(coefficient * 10)));
  const share = atLeastZero(times(over(total, maximum), exactly(100)));
  return {
    total,
    exact: atLeastZero(minus(share, countedIn('percent'))),
    rounded: atLeastZero(minus(round3(share), countedIn('percent'))),
    collectives: pointsFor(
      test.movements.filter(({ collective }) => collective),
      marks,
    ),
  };
}

const finishes = (test, { errors, outcome }) => outcome === 'completed' && errors <= test.errorPenalties.length;

export function referenceScore(test, sheet) {
  const { total, rounded } = workSheet(test, sheet);
  return { total: asNumber(total), percent: finishes(test, sheet) ? asNumber(rounded) : null };
}

/** `rides[i].contents` holds a complete sheet from each judge, C's first. Returns [place, percent] for each ride. */
export function referencePlacings(test, { tieBreak, panelRounding }, rides) {
  const standings = rides.map(({ contents, nonCompetitive }) => {
    if (!finishes(test, contents[0])) return null;
    const worked = contents.map(({ marks }) => workSheet(test, { ...contents[0], marks }));
    const percents = worked.map((each) => (panelRounding === 'once' ? each.exact : each.rounded)).sort(order);
    const middle = percents.length / 2;
    const tieBreakers = {
      none: exactly(0),
      collectives: sum(worked.map(({ collectives }) => collectives)),
      median: Number.isInteger(middle)
        ? average([percents[middle - 1], percents[middle]])
        : percents[Math.floor(middle)],
    };
    return { nonCompetitive, percent: round3(average(percents)), tieBreaker: tieBreakers[tieBreak] };
  });
  const rivals = standings.filter((each) => each && !each.nonCompetitive);
  return standings.map((ride) => {
    if (!ride) return [null, null];
    const ahead = rivals.filter(
      (other) => (order(other.percent, ride.percent) || order(other.tieBreaker, ride.tieBreaker)) > 0,
    );
    return [ride.nonCompetitive ? null : ahead.length + 1, asNumber(ride.percent)];
  });
}
