import type { TargetImage } from '../target';

import { buildInterruption, buildSessionContent, buildTargetImage } from '../../../dev/builders';
import { listSourcePhotos } from '../sameSheet';

function buildPhoto(stageOrder: number, minute: number): TargetImage {
  return buildTargetImage({ stageOrder, capturedAt: `2027-01-10T15:${minute}:00.000Z` });
}

function listSources(photo: TargetImage, targetImages: TargetImage[], refired: TargetImage[] = []) {
  const interruptions = refired.map(({ id }) => buildInterruption({ supersededTargetIds: [id] }));
  return listSourcePhotos(buildSessionContent({ targetImages, interruptions }), photo);
}

const stage1 = buildPhoto(1, 10);
const stage2 = buildPhoto(2, 20);

test('earlier stages are sources, newest first', () => {
  expect(listSources(buildPhoto(3, 30), [stage1, stage2])).toEqual([
    { target: stage2, isEarlier: true },
    { target: stage1, isEarlier: true },
  ]);
});

test('a photo that is merely retaken is not a source', () => {
  expect(listSources(buildPhoto(1, 15), [stage1])).toEqual([]);
});

test('a re-fired attempt is a source', () => {
  expect(listSources(buildPhoto(1, 15), [stage1], [stage1])).toEqual([
    { target: stage1, isEarlier: true },
  ]);
});

test('a photo from before an alibi is not a source, so its holes still count', () => {
  const alibi = { stringNumber: 1, roundCount: 2 };
  const interruptions = [buildInterruption({ alibi, supersededTargetIds: [stage1.id] })];
  const session = buildSessionContent({ targetImages: [stage1], interruptions });
  expect(listSourcePhotos(session, buildPhoto(1, 15))).toEqual([]);
});

test('another stage’s replaced photo is not a source', () => {
  const retake = buildPhoto(1, 15);
  expect(listSources(stage2, [stage1, retake])).toEqual([{ target: retake, isEarlier: true }]);
});

test('a stage that was shot after this one is later, also for a late retake', () => {
  expect(listSources(buildPhoto(1, 30), [stage1, stage2])).toEqual([
    { target: stage2, isEarlier: false },
  ]);
});

test('a stage that was shot before this one’s re-fire is earlier', () => {
  const [source] = listSources(buildPhoto(1, 30), [stage1, stage2], [stage1]);
  expect(source).toEqual({ target: stage2, isEarlier: true });
});
