import { buildDraft, buildSessionContent, buildSignature } from '../../../dev/builders';
import { convertToPadPoint, isSignature } from '../signatureStrokes';
import { addSignature, createAttestationText } from '../signing';

test('the guard attests to the result and its points', () => {
  expect(createAttestationText(buildSessionContent(), 'guard')).toBe(
    'I fired this course myself and have seen my result: Pass, 270 of 300 points (90.0%).',
  );
});

test('the attestation of a terminated session states a fail and its cause', () => {
  const session = buildSessionContent({ termination: { type: 'withdrawn', reason: 'Injured.' } });

  expect(createAttestationText(session, 'trainer')).toBe(
    'I supervised this course and confirm the result: Fail, ended early by withdrawal.',
  );
});

test('signing again replaces that signer’s signature', () => {
  const signature = buildSignature('guard');

  const { signatures } = addSignature(buildDraft(), signature).content;

  expect(signatures).toMatchObject([{ signer: 'trainer' }, { id: signature.id }]);
});

test.each([
  ['an empty pad', []],
  ['a dot', [[{ x: 100, y: 100 }]]],
  [
    'a dot from an unsteady finger',
    [
      [
        { x: 100, y: 100 },
        { x: 108, y: 95 },
      ],
    ],
  ],
  ['two distant dots', [[{ x: 100, y: 100 }], [{ x: 400, y: 200 }]]],
])('%s is not a signature', (_case, strokes) => {
  expect(isSignature(strokes)).toBe(false);
});

test('a short stroke is a signature', () => {
  expect(
    isSignature([
      [
        { x: 100, y: 100 },
        { x: 150, y: 130 },
      ],
    ]),
  ).toBe(true);
});

test('the same place on pads of two sizes is the same point', () => {
  expect(convertToPadPoint({ x: 70, y: 35 }, 280)).toEqual(
    convertToPadPoint({ x: 150, y: 75 }, 600),
  );
});

test('a finger that leaves the pad draws along its edge', () => {
  expect(convertToPadPoint({ x: -20, y: 900 }, 300)).toEqual({ x: 0, y: 400 });
});
