import type { SealedRecord } from '../record';

import fc from 'fast-check';

import {
  buildInterruption,
  buildSealedRecord,
  buildSignature,
  buildTargetImage,
  computeSha256,
  hashText,
} from '../../../dev/builders';
import { verifyRecord } from '../verification';

const SEED = 20_270_110;

type JsonContainer = Record<string, unknown>;

async function buildEvidence() {
  const files = new Map<string, Buffer>();
  function addFile(name: string) {
    const bytes = Buffer.from(name.repeat(20));
    files.set(computeSha256(bytes), bytes);
    return computeSha256(bytes);
  }
  const sealed = await buildSealedRecord({
    targetImages: [1, 2, 3].map((stageOrder) =>
      buildTargetImage({
        stageOrder,
        rawHash: addFile(`raw ${stageOrder}`),
        annotatedHash: addFile(`annotated ${stageOrder}`),
      }),
    ),
    interruptions: [buildInterruption({ photoHash: addFile('interruption') })],
    signatures: [
      buildSignature('guard', { pngHash: addFile('guard') }),
      buildSignature('trainer', { pngHash: addFile('trainer') }),
    ],
  });
  return { sealed, files };
}

function verifyEvidence(sealed: SealedRecord, files: Map<string, Buffer>) {
  async function hashFile(hash: string) {
    const bytes = files.get(hash);
    return bytes ? computeSha256(bytes) : null;
  }
  return verifyRecord(sealed, { hashText, hashFile });
}

function listLeafFields(container: object): { parent: JsonContainer; key: string }[] {
  return Object.entries(container).flatMap(([key, value]) =>
    typeof value === 'object' && value !== null
      ? listLeafFields(value)
      : { parent: container as JsonContainer, key },
  );
}

test('an untouched record is intact', async () => {
  const { sealed, files } = await buildEvidence();

  expect(await verifyEvidence(sealed, files)).toEqual({ status: 'intact', fileCount: 9 });
});

test('changing any one field modifies the record', async () => {
  const { sealed, files } = await buildEvidence();
  const replacement = fc.oneof(fc.string(), fc.integer(), fc.boolean(), fc.constant(null));

  for (const [index, { parent, key }] of listLeafFields(sealed.record).entries()) {
    const original = parent[key];
    const otherValues = replacement.filter((value) => value !== original);
    parent[key] = fc.sample(otherValues, { seed: SEED + index, numRuns: 1 })[0];

    expect(await verifyEvidence(sealed, files)).toEqual({
      status: 'modified',
      difference: 'record',
    });

    parent[key] = original;
  }
});

test('changing any one file byte names that file', async () => {
  const { sealed, files } = await buildEvidence();
  const file = fc.constantFrom(...files);
  const bitMask = fc.integer({ min: 1, max: 255 });

  await fc.assert(
    fc.asyncProperty(file, fc.nat(), bitMask, async ([hash, bytes], position, mask) => {
      const changedBytes = Buffer.from(bytes);
      const offset = position % bytes.length;
      changedBytes[offset] = bytes.readUInt8(offset) ^ mask;

      const verification = await verifyEvidence(sealed, new Map(files).set(hash, changedBytes));

      expect(verification).toMatchObject({ status: 'modified', files: [{ hash }] });
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('a missing file modifies the record', async () => {
  const { sealed, files } = await buildEvidence();
  files.delete(computeSha256('guard'.repeat(20)));

  expect(await verifyEvidence(sealed, files)).toMatchObject({
    status: 'modified',
    files: [{ label: 'Guard signature' }],
  });
});
