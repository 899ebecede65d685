import type { SessionRecord } from '@/domain/record';
import type { CourseSheet } from '@/domain/sheets';
import type { Flow } from '../layout/flow';
import type { TableColumn } from '../layout/table';

import { formatDistance } from '@/domain/formatting';
import { computeSheetMaxScore } from '@/domain/scoring';
import { findCountedTarget, formatSheetName, isSameSheet, listSheets } from '@/domain/sheets';

import { createSection } from '../layout/flow';
import { createTable } from '../layout/table';

const COLUMNS: TableColumn[] = [
  { title: 'Target' },
  { title: 'Distance', width: 130 },
  { title: 'Hits', width: 60, align: 'right' },
  { title: 'Points', width: 60, align: 'right' },
  { title: 'Possible', width: 50, align: 'right' },
];

function formatDistanceRange({ course }: SessionRecord, sheet: CourseSheet): string {
  const distances = course.stages
    .filter(({ order }) => order >= sheet.firstStageOrder && order <= sheet.stageOrder)
    .map((stage) => stage.distanceYards);
  const limits = new Set([Math.min(...distances), Math.max(...distances)]);
  return [...limits].map((yards) => formatDistance(yards)).join(' to ');
}

function listCells(record: SessionRecord, sheet: CourseSheet): string[] {
  const target = findCountedTarget(record, sheet);
  const isReplaced = record.targetImages.filter((image) => isSameSheet(image, sheet)).length > 1;
  return [
    formatSheetName(sheet) + (isReplaced ? ' (replaced an earlier photo)' : ''),
    formatDistanceRange(record, sheet),
    target ? `${target.hits.length} of ${sheet.maxHitCount}` : 'Not scored',
    String(target?.score ?? 0),
    String(computeSheetMaxScore(sheet)),
  ];
}

export function createScoresSection(record: SessionRecord): Flow[] {
  const rows = listSheets(record.course).map((sheet) => listCells(record, sheet));
  const totalRow = ['Total', '', '', String(record.totalScore), String(record.course.maxScore)];
  return createSection('Scores', createTable(COLUMNS, rows, totalRow));
}
