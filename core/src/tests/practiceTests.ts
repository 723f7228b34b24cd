import type { NewTest } from '../api/tests';
import { PENALTY_PRESETS } from '../scoring/presets';

// Written for this app: the wording of official tests is copyright. A row that ends in " x2" counts double.
const COLLECTIVES = [
  'Paces: regular, free and unhurried',
  'Energy: willing to go forward, with a swinging back',
  'Harmony: attentive, confident and light in the hand x2',
  'Rider: balanced seat and quiet, clear aids x2',
];

function practiceTest(name: string, movements: string[]): NewTest {
  return {
    name,
    ...PENALTY_PRESETS.national.rules,
    movements: [...movements, ...COLLECTIVES].map((row, index) => ({
      no: index + 1,
      text: row.replace(/ x2$/, ''),
      coefficient: row.endsWith(' x2') ? 2 : 1,
      collective: index >= movements.length,
    })),
  };
}

export const PRACTICE_TESTS = {
  preliminary: practiceTest('Club Preliminary', [
    'A Come in at working trot. G Halt and salute, then trot on',
    'C Turn right. B Circle right 20 m',
    'KXM Change the rein in working trot',
    'E Circle left 20 m, letting the horse stretch down x2',
    'Between K and A Working canter left',
    'B Circle left 20 m. M Working trot',
    'C Medium walk',
    'HXF Free walk on a long rein x2',
    'A Working trot. Between K and E Working canter right',
    'C Circle right 20 m. B Working trot',
    'A Down the centre line. X Halt and salute',
  ]),
  novice: practiceTest('Club Novice', [
    'A Come in at working trot. I Halt and salute, then trot on',
    'C Turn left. S Circle left 15 m',
    'V to L Half circle 10 m, returning to the track at H',
    'R Circle right 15 m',
    'P to L Half circle 10 m, returning to the track at M',
    'HXF Show some lengthened trot steps x2',
    'A Medium walk. KB Free walk on a long rein x2',
    'M Working trot. C Working canter left',
    'E Circle left 15 m',
    'FXH Change the rein, with a change of leg through trot at X',
    'B Circle right 15 m',
    'K to H Show some lengthened canter strides x2',
    'C Working trot. B Circle right 20 m, giving and retaking the reins',
    'A Down the centre line. G Halt and salute',
  ]),
  elementary: practiceTest('Club Elementary', [
    'A Come in at collected trot. X Halt and salute, then trot on',
    'C Turn right. MXK Medium trot',
    'A Down the centre line. D to R Leg yield right x2',
    'C Halt. Rein back four steps, then trot on',
    'HXF Medium trot',
    'A Down the centre line. D to S Leg yield left x2',
    'C Medium walk. M Half turn on the haunches',
    'HP Extended walk x2',
    'A Collected canter right',
    'E Circle right 10 m',
    'M to F One shallow loop in counter canter',
    'E Turn right. X Simple change. B Turn left x2',
    'S Circle left 10 m',
    'F to M Medium canter',
    'C Collected trot',
    'E Half circle to X. G Halt and salute',
  ]),
};
