import type { Point } from '@/domain/geometry';
import type { Rings } from '@/domain/target';
import type { GeneratedTarget } from '../../dev/targets/generateTarget';
import type { Phone } from '../support/phone';

import { getDistance } from '@/domain/geometry';
import { getHandlePosition, listRingHandles } from '@/domain/ringHandles';
import { shiftRings } from '@/domain/ringTemplates';

import { expect, test } from '../support/fixtures';
import {
  createSilhouette,
  editDetection,
  EditorPage,
  getBox,
  getCenter,
  getHole,
  getRingCenter,
  getTrueScore,
  readDraft,
  startScoringSession,
} from '../support/scoringEditor';

let target: GeneratedTarget;

async function readRings(phone: Phone): Promise<Rings> {
  const rings = (await readDraft(phone)).pendingPhotos[0]?.editorState?.rings;
  if (!rings) throw new Error('The draft has no editor state.');
  return rings;
}

function offsetPoint({ x, y }: Point, offsetX: number, offsetY: number): Point {
  return { x: x + offsetX, y: y + offsetY };
}

test.beforeAll(async () => {
  target = await createSilhouette({ hitCount: 1 });
});

test.beforeEach(async ({ company, phone }) => {
  // React reports each commit to this hook, also in a production build.
  await phone.page.addInitScript(() => {
    Reflect.set(globalThis, '__REACT_DEVTOOLS_GLOBAL_HOOK__', {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => performance.mark('react-commit'),
    });
  });
  await startScoringSession(company, phone);
});

test.describe('the photo', () => {
  test('a pinch zooms about the fingers', async ({ phone }) => {
    const editor = await EditorPage.open(phone, target);
    const { width } = await editor.getPhotoBox();
    const focus = await editor.mapToPage(getRingCenter(target));

    await editor.pinch(offsetPoint(focus, -40, 0), offsetPoint(focus, 40, 0), 4);

    expect((await editor.getPhotoBox()).width).toBeGreaterThan(2 * width);
    expect(getDistance(await editor.mapToPage(getRingCenter(target)), focus)).toBeLessThan(25);
  });

  test('a pinch that starts on a hit does not move it', async ({ phone }) => {
    const editor = await EditorPage.open(phone, target);
    const hole = await editor.mapToPage(getHole(target, 0));

    await editor.pinch(hole, offsetPoint(hole, 0, 60), 3);

    await editor.getPhotoBox();
    await expect(phone.getButton('Undo')).toBeDisabled();
  });

  test('the zoom button doubles the scale', async ({ phone }) => {
    const editor = await EditorPage.open(phone, target);
    const { width } = await editor.getPhotoBox();
    await phone.pressButton('Zoom in');
    expect((await editor.getPhotoBox()).width).toBeCloseTo(2 * width, 0);
  });

  test('a drag beside the hits pans, and adds no hit', async ({ phone }) => {
    const editor = await EditorPage.open(phone, target);
    const start = await editor.mapToPage(getRingCenter(target));

    await editor.dragOnPage(start, offsetPoint(start, 0, 90));

    expect((await editor.mapToPage(getRingCenter(target))).y).toBeGreaterThan(start.y + 60);
    await expect(phone.getText('1 of 10 hits')).toBeVisible();
  });

  test('a tap while zoomed in adds a hit where the finger is', async ({ phone }) => {
    const editor = await EditorPage.open(phone, target);
    await phone.pressButton('Zoom in');
    const position = offsetPoint(getRingCenter(target), 20, -30);

    await editor.tapPhoto(position);

    await expect(phone.getText('2 of 10 hits')).toBeVisible();
    const hole = (await readDraft(phone)).pendingPhotos[0]?.editorState?.holes.at(-1);
    expect(hole && getDistance(hole, position)).toBeLessThan(2);
  });
});

test.describe('a hit', () => {
  test('is selected by a tap, and deselected by another', async ({ phone }) => {
    const editor = await EditorPage.open(phone, target);
    await editor.tapPhoto(getHole(target, 0));
    await expect(phone.getText('Hit 1')).toBeVisible();
    await editor.tapPhoto(getHole(target, 0));
    await expect(phone.getText('Hit 1')).toBeHidden();
  });

  test('takes the value of the ring that it is dragged to', async ({ phone }) => {
    const editor = await EditorPage.open(phone, target);
    expect(getTrueScore(target.truth.holes)).toBeLessThan(10);
    await editor.dragOnPhoto(getHole(target, 0), getRingCenter(target));
    await editor.expectScore(10, 1);
  });

  for (const [name, distanceFromTop] of [
    ['low in the photo', 400],
    ['at the top edge', 20],
  ] as const) {
    test(`dragged ${name} has a magnifier clear of the finger`, async ({ phone }) => {
      const editor = await EditorPage.open(phone, target);
      const start = await editor.mapToPage(getHole(target, 0));
      const canvas = await getBox(editor.canvas);
      const finger = { x: start.x + 30, y: canvas.y + distanceFromTop };
      const magnifier = phone.frame.getByTestId('magnifier');

      await editor.startDrag(start, finger);

      await expect(magnifier).toHaveCSS('opacity', '1');
      const { y, width } = await getBox(magnifier);
      expect(getDistance(await getCenter(magnifier), finger)).toBeGreaterThan(width / 2 + 40);
      expect(y).toBeGreaterThanOrEqual(canvas.y);
    });
  }

  test('changes the total and its badge before the finger lifts', async ({ phone }) => {
    const editor = await EditorPage.open(phone, target);
    const start = await editor.mapToPage(getHole(target, 0));

    await editor.startDrag(start, await editor.mapToPage(getRingCenter(target)));

    await editor.expectScore(10, 1);
    await expect(editor.badges).toHaveText('10');
  });

  test('has its earlier value again when its drag is undone', async ({ phone }) => {
    const editor = await EditorPage.open(phone, target);
    await editor.dragOnPhoto(getHole(target, 0), getRingCenter(target));
    await phone.pressButton('Undo');
    await editor.expectScore(getTrueScore(target.truth.holes), 1);
  });

  test('follows a drag without a React render while its value stays', async ({ phone }) => {
    const countCommits = () =>
      phone.page.evaluate(() => performance.getEntriesByName('react-commit').length);
    const besideFigure = { x: 40, y: getRingCenter(target).y, isOnFigure: false };
    await editDetection(phone, ({ hits, ...detection }) => ({
      ...detection,
      hits: hits.map((hit) => ({ ...hit, ...besideFigure })),
    }));
    const editor = await EditorPage.open(phone, target);
    const start = await editor.mapToPage(besideFigure);
    const badge = await getCenter(editor.badges);
    // The pointer rests on a button, which renders when the pointer leaves it.
    await phone.page.mouse.move(start.x, start.y);
    // A new button renders once more, when its double-tap window ends.
    await expect(phone.getButton('Save score')).toBeEnabled();
    await editor.getPhotoBox();
    const commitCount = await countCommits();

    await editor.startDrag(start, offsetPoint(start, 0, 60));

    await expect.poll(async () => (await getCenter(editor.badges)).y).toBeCloseTo(badge.y + 60, 0);
    expect(await countCommits()).toBe(commitCount);
    await phone.page.mouse.up();
    await expect.poll(countCommits).toBeGreaterThan(commitCount);
  });
});

test.describe('the rings', () => {
  let editor: EditorPage;
  let rings: Rings;

  test.beforeEach(async ({ phone }) => {
    editor = await EditorPage.open(phone, target);
    rings = await readRings(phone);
    await phone.pressButton('Adjust rings');
  });

  test('move by their handle, which recomputes the values', async ({ phone }) => {
    await editor.dragHandle(editor.getHandle('move'), getHole(target, 0));
    await phone.pressButton('Use these rings');
    await editor.expectScore(10, 1);
  });

  test('change the total before the finger lifts', async ({ phone }) => {
    const end = await editor.mapToPage(getHole(target, 0));
    await editor.startDrag(await getCenter(editor.getHandle('move')), end);
    await expect(phone.getText('10 points')).toBeVisible();
  });

  test('scale by their handle', async ({ phone }) => {
    const { x, y } = getHandlePosition(rings, { type: 'scale' });
    await editor.dragHandle(editor.getHandle('scale'), {
      x: (x + rings.cx) / 2,
      y: (y + rings.cy) / 2,
    });
    await expect
      .poll(async () => (await readRings(phone)).radii)
      .toEqual(rings.radii.map((radius) => expect.closeTo(radius / 2, -1)));
  });

  test('rotate by their handle', async ({ phone }) => {
    const { x, y } = getHandlePosition(rings, { type: 'rotate' });
    const quarterTurn = { x: rings.cx + (y - rings.cy) / 2, y: rings.cy - (x - rings.cx) / 2 };
    await editor.dragHandle(editor.getHandle('rotate'), quarterTurn);
    await expect
      .poll(async () => (await readRings(phone)).transform.yx)
      .toBeCloseTo(-rings.transform.xx, 1);
  });

  test('tilt by an edge handle', async ({ phone }) => {
    const topEdge = { type: 'tilt', axis: 'y', sign: -1 } as const;
    const destination = offsetPoint(getHandlePosition(rings, topEdge), 0, 150);
    await editor.dragHandle(editor.getHandle('tilt-y').first(), destination);
    await expect
      .poll(async () =>
        getDistance(getHandlePosition(await readRings(phone), topEdge), destination),
      )
      .toBeLessThan(5);
  });

  test('resize one at a time', async ({ phone }) => {
    const { x, y } = getHandlePosition(rings, { type: 'resize', axis: 'x', ringIndex: 2 });
    await phone.frame.getByRole('radio', { name: 'Ring 3' }).click();
    await editor.dragHandle(editor.getHandle('resize-x'), { x: x + 40, y });
    await expect
      .poll(async () => (await readRings(phone)).radii)
      .toEqual(
        rings.radii.map((radius, index) =>
          index === 2 ? expect.closeTo(radius + 40, -1) : radius,
        ),
      );
  });
});

test('rings placed by hand on a tilted target give the true score', async ({ phone }) => {
  const shotTarget = await createSilhouette({ seed: 2, hitCount: 5 });
  await phone.page.route('**/device/detect-rings*', (route) => route.fulfill({ body: 'null' }));
  const editor = await EditorPage.open(phone, shotTarget);

  await editor.dragHandle(editor.getHandle('move'), getRingCenter(shotTarget));
  for (const handle of listRingHandles('stadium', null)) {
    if (handle.type !== 'tilt') continue;
    const locator = editor.getHandle(`tilt-${handle.axis}`).nth(handle.sign < 0 ? 0 : 1);
    await editor.dragHandle(locator, getHandlePosition(shotTarget.truth.rings, handle));
  }
  await phone.pressButton('Use these rings');
  for (const hole of shotTarget.truth.holes) await editor.tapPhoto(hole);

  await editor.expectScore(getTrueScore(shotTarget.truth.holes), 5);
});

test('rings that may be one off are asked about, and can be shifted', async ({ phone }) => {
  const shotTarget = await createSilhouette();
  await editDetection(phone, (detection) => ({
    ...detection,
    rings: shiftRings(detection.rings, 'outward'),
    isRingOrderCertain: false,
  }));
  const editor = await EditorPage.open(phone, shotTarget);
  await expect(phone.getText('Is each value on the right ring?')).toBeVisible();

  await phone.pressButton('Shift in');
  await phone.pressButton('Use these rings');

  await editor.expectScore(getTrueScore(shotTarget.truth.holes), 10);
});
