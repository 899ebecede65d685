import { describeAlibis } from '../StageRunner/describeAlibis';

test('an alibi outside a firing line names no lane', () => {
  expect(describeAlibis([{ laneNumber: null, roundCount: 2 }], 1)).toEqual(['Alibi: 2 rounds']);
});

test('lanes with the same round count share a label', () => {
  const alibis = [
    { laneNumber: 1, roundCount: 2 },
    { laneNumber: 2, roundCount: 1 },
    { laneNumber: 3, roundCount: 2 },
  ];

  expect(describeAlibis(alibis, 3)).toEqual([
    'Lanes 1, 3 alibi: 2 rounds',
    'Lane 2 alibi: 1 round',
  ]);
});

test('an alibi of every lane lists no lane numbers', () => {
  const alibis = [1, 2, 3].map((laneNumber) => ({ laneNumber, roundCount: 1 }));

  expect(describeAlibis(alibis, 3)).toEqual(['All lanes alibi: 1 round']);
});
