import type { CourseSnapshot, Stage, TargetSheet } from './course';
import type { SessionContent } from './record';
import type { TargetImage } from './target';

export interface SheetReference {
  stageOrder: number;
  sheetIndex: number;
}

/** A sheet that the course requires, with the range of stages that are fired at it. */
export interface CourseSheet extends SheetReference, TargetSheet {
  stage: Stage;
  firstStageOrder: number;
}

type Stages = Pick<CourseSnapshot, 'stages'>;

export function listSheets({ stages }: Stages): CourseSheet[] {
  const sheets: CourseSheet[] = [];
  for (const stage of stages) {
    const firstStageOrder = (sheets.at(-1)?.stageOrder ?? 0) + 1;
    for (const [sheetIndex, sheet] of stage.targetSheets.entries()) {
      sheets.push({ ...sheet, stage, stageOrder: stage.order, sheetIndex, firstStageOrder });
    }
  }
  return sheets;
}

export function isSameSheet(first: SheetReference, second: SheetReference): boolean {
  return first.stageOrder === second.stageOrder && first.sheetIndex === second.sheetIndex;
}

export function getSheet(course: Stages, reference: SheetReference): CourseSheet {
  const sheet = listSheets(course).find((candidate) => isSameSheet(candidate, reference));
  if (!sheet) {
    throw new RangeError(
      `The course has no sheet with stageOrder ${reference.stageOrder} and sheetIndex ${reference.sheetIndex}.`,
    );
  }
  return sheet;
}

/** Returns the sheets that only this stage is fired at. A re-fire of the stage supersedes their photos. */
export function listExclusiveSheets(course: Stages, stageOrder: number): CourseSheet[] {
  return listSheets(course).filter(
    (sheet) => sheet.stageOrder === stageOrder && sheet.firstStageOrder === stageOrder,
  );
}

/** Returns the photo that counts for a sheet: the last one in creation order. */
export function findCountedTarget(
  { targetImages }: Pick<SessionContent, 'targetImages'>,
  sheet: SheetReference,
): TargetImage | undefined {
  return targetImages.filter((target) => isSameSheet(target, sheet)).at(-1);
}

export function listCountedTargets(
  session: Pick<SessionContent, 'course' | 'targetImages'>,
): TargetImage[] {
  return listSheets(session.course).flatMap((sheet) => findCountedTarget(session, sheet) ?? []);
}

/** Returns the re-fire that made this photo obsolete, if one did. */
export function findSupersedingRefire(
  { interruptions }: Pick<SessionContent, 'interruptions'>,
  target: TargetImage,
): SessionContent['interruptions'][number] | undefined {
  return interruptions.find(({ supersededTargetIds }) => supersededTargetIds.includes(target.id));
}

/** Returns "Stage 2" or "Stages 1–6, right target". */
export function formatSheetName({
  stage,
  stageOrder,
  firstStageOrder,
  label,
}: CourseSheet): string {
  const stageRange =
    firstStageOrder === stageOrder
      ? `Stage ${stageOrder}`
      : `Stages ${firstStageOrder}–${stageOrder}`;
  return stage.targetSheets.length > 1 ? `${stageRange}, ${label.toLowerCase()}` : stageRange;
}
