import type { Locator } from '@playwright/test';
import type { Detection } from '@/domain/detection';
import type { Draft } from '@/domain/draft';
import type { Point, Size } from '@/domain/geometry';
import type { TargetImage } from '@/domain/target';
import type { GeneratedTarget, TargetOptions, TrueHole } from '../../dev/targets/generateTarget';
import type { TestCompany } from './company';
import type { Phone } from './phone';

import { expect } from '@playwright/test';

import { generateTarget } from '../../dev/targets/generateTarget';
import { readDrafts } from './phoneStorage';
import { startSession } from './sessionFlow';

const DRAG_STEP_COUNT = 6;
/** Those of the default course. */
const RING_VALUES = [10, 10, 9, 8, 7];
const SILHOUETTE_VALUE = 5;

/** Signs in and goes to stage 1 of the default course. */
export async function startScoringSession(company: TestCompany, phone: Phone): Promise<void> {
  await company.addGuard();
  await company.addCourse();
  await phone.signIn(company.instructor);
  await startSession(phone);
}

export function getHole({ truth }: GeneratedTarget, index: number): TrueHole {
  const hole = truth.holes[index];
  if (!hole) throw new RangeError(`The target has no hole with index ${index}.`);
  return hole;
}

/** A clean target has no hole there. */
export function getRingCenter({ truth: { rings } }: GeneratedTarget): Point {
  return { x: rings.cx, y: rings.cy };
}

export function createSilhouette(options: Partial<TargetOptions> = {}): Promise<GeneratedTarget> {
  return generateTarget({ seed: 1, targetType: 'silhouette', ...options });
}

/** Returns what the generator's holes are worth on the default course. */
export function getTrueScore(holes: TrueHole[]): number {
  return holes.reduce(
    (sum, { ringIndex }) => sum + (RING_VALUES[ringIndex ?? -1] ?? SILHOUETTE_VALUE),
    0,
  );
}

/** Passes the real detector's results through `edit`. */
export async function editDetection(
  { page }: Phone,
  edit: (detection: Detection) => Detection,
): Promise<void> {
  await page.route('**/device/detect-rings*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: edit(await response.json()) });
  });
}

/** Makes the detector doubt its last `holeCount` holes. */
export function lowerConfidence(phone: Phone, holeCount: number): Promise<void> {
  return editDetection(phone, ({ hits, ...detection }) => ({
    ...detection,
    hits: hits.map((hit, index) =>
      index < hits.length - holeCount ? hit : { ...hit, confidence: 0.4 },
    ),
  }));
}

export async function getBox(locator: Locator): Promise<Point & Size> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${String(locator)} is not visible.`);
  return box;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

export async function readDraft(phone: Phone): Promise<Draft> {
  const [draft] = await readDrafts(phone);
  if (!draft) throw new Error('No draft is stored.');
  return draft;
}

export async function readLastTarget(phone: Phone): Promise<TargetImage> {
  const target = (await readDraft(phone)).content.targetImages.at(-1);
  if (!target) throw new Error('The draft has no target image.');
  return target;
}

/** Returns the preview's stored evidence files by name, without the extension. */
export async function readEvidenceFiles({ page }: Phone): Promise<Record<string, Buffer>> {
  const entries = await page.evaluate(async () => {
    const waitForResult = <Result>(request: IDBRequest<Result>): Promise<Result> =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await waitForResult(indexedDB.open('preview-files'));
    const store = database.transaction('files').objectStore('files');
    const [paths, blobs] = await Promise.all([
      waitForResult(store.getAllKeys()),
      waitForResult<Blob[]>(store.getAll()),
    ]);
    return Promise.all(
      blobs.map(async (blob, index) => ({
        path: String(paths[index]),
        bytes: new Uint8Array(await blob.arrayBuffer()),
      })),
    );
  });
  return Object.fromEntries(
    entries.flatMap(({ path, bytes }) => {
      const name = /\/evidence\/(.+)\.img$/.exec(path)?.[1];
      return name ? [[name, Buffer.from(bytes)]] : [];
    }),
  );
}

/** The scoring editor, driven in pixels of a photo of `photoSize`. */
export class EditorPage {
  readonly canvas: Locator;
  readonly badges: Locator;

  constructor(
    private readonly phone: Phone,
    private readonly photoSize: Size,
  ) {
    this.canvas = phone.frame.getByRole('img', { name: 'Target photo' });
    this.badges = this.canvas.getByTestId('value-badge');
  }

  /** Presses `buttonLabel`, answers the camera with `jpeg`, and waits for the editor. */
  static async open(
    phone: Phone,
    { jpeg, truth }: { jpeg: Buffer; truth: Size },
    buttonLabel = 'Capture target',
  ): Promise<EditorPage> {
    await phone.pressButton(buttonLabel);
    await phone.takePhoto(jpeg);
    const editor = new EditorPage(phone, truth);
    await editor.getPhotoBox();
    return editor;
  }

  /** Returns where the whole photo lies on the page, once it has stopped moving. */
  async getPhotoBox(): Promise<Point & Size> {
    const photo = this.canvas.locator('img');
    let previous = '';
    await expect(async () => {
      const current = JSON.stringify(await getBox(photo));
      const isStable = current === previous;
      previous = current;
      expect(isStable).toBe(true);
    }).toPass({ intervals: [100], timeout: 60_000 });
    return JSON.parse(previous);
  }

  async mapToPage({ x, y }: Point): Promise<Point> {
    const box = await this.getPhotoBox();
    const scale = box.width / this.photoSize.width;
    return { x: box.x + x * scale, y: box.y + y * scale };
  }

  async tapPhoto(position: Point): Promise<void> {
    const { x, y } = await this.mapToPage(position);
    await this.phone.page.mouse.click(x, y);
  }

  /** Presses at `start` and moves to `end`, both on the page, and keeps the button down. */
  async startDrag(start: Point, end: Point): Promise<void> {
    const { mouse } = this.phone.page;
    await mouse.move(start.x, start.y);
    await mouse.down();
    await mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
  }

  async dragOnPage(start: Point, end: Point): Promise<void> {
    await this.startDrag(start, end);
    await this.phone.page.mouse.up();
  }

  async dragOnPhoto(start: Point, end: Point): Promise<void> {
    await this.dragOnPage(await this.mapToPage(start), await this.mapToPage(end));
  }

  /** `name` is `move`, `scale`, `rotate`, `tilt-x`, `tilt-y`, `resize-x` or `resize-y`. */
  getHandle(name: string): Locator {
    return this.canvas.getByTestId(`ring-handle-${name}`);
  }

  async dragHandle(handle: Locator, destination: Point): Promise<void> {
    const end = await this.mapToPage(destination);
    await this.dragOnPage(await getCenter(handle), end);
  }

  /** Puts two fingers down at `first` and `second` on the page, and spreads them by `factor`. */
  async pinch(first: Point, second: Point, factor: number): Promise<void> {
    const session = await this.phone.page.context().newCDPSession(this.phone.page);
    const middle = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
    const getTouches = (spread: number) =>
      [first, second].map(({ x, y }, id) => ({
        id,
        x: middle.x + (x - middle.x) * spread,
        y: middle.y + (y - middle.y) * spread,
      }));
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: getTouches(1),
    });
    for (let step = 1; step <= 2 * DRAG_STEP_COUNT; step += 1) {
      const touchPoints = getTouches(1 + ((factor - 1) * step) / (2 * DRAG_STEP_COUNT));
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async chooseValue(value: number): Promise<void> {
    await this.phone.frame.getByRole('radio', { name: String(value), exact: true }).click();
  }

  async expectScore(score: number, hitCount: number): Promise<void> {
    await expect(this.phone.getText(`${hitCount} of 10 hits`)).toBeVisible();
    await expect(this.phone.getText(`${score} of 100 points`)).toBeVisible();
  }
}
