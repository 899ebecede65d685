import type { SealedRecord, SessionContent } from '@/domain/record';
import type { Course, Guard } from '@/domain/roster';
import type { ApiClient } from '../apiClient';
import type { ShotPattern } from './evidence';

import { DateTime } from 'luxon';

import { listSheets } from '@/domain/sheets';

import { buildSealedRecord, buildSignature } from '../builders';
import { uploadSignature, uploadTarget } from './evidence';

export interface RecordOptions extends Partial<ShotPattern> {
  guard: Guard;
  course: Course;
  /** An ISO timestamp; an hour ago by default. */
  sealedAt?: string;
  content?: Partial<SessionContent>;
}

/** Seals a generated session as the signed-in instructor, and uploads it with its files. */
export async function createSyncedRecord(
  api: ApiClient,
  options: RecordOptions,
): Promise<SealedRecord> {
  const { guard, course, seed = 1, spread = 0.3, content } = options;
  const sealedAt = options.sealedAt
    ? DateTime.fromISO(options.sealedAt)
    : DateTime.now().minus({ hours: 1 });
  function getEarlierTimestamp(minutes: number): string {
    return sealedAt.minus({ minutes }).toJSDate().toISOString();
  }

  const sheets = listSheets(course);
  const targetImages = await Promise.all(
    sheets.map(async (sheet, index) => ({
      ...(await uploadTarget(api, course.targetType, sheet, { seed: seed * 10 + index, spread })),
      capturedAt: getEarlierTimestamp(4 * (sheets.length - index)),
    })),
  );

  const { user, company } = api.profile;
  const { id, fullName, employeeNo, licenseState, licenseNo, licenseExpiry } = guard;
  const { isArchived, ...courseSnapshot } = course;
  const signedAt = getEarlierTimestamp(1);
  const sealed = await buildSealedRecord(
    {
      company: { id: company.id, name: company.name },
      guard: { id, fullName, employeeNo, licenseState, licenseNo, licenseExpiry },
      instructor: {
        id: user.id,
        displayName: user.displayName,
        instructorCertNo: user.instructorCertNo,
      },
      course: courseSnapshot,
      startedAt: getEarlierTimestamp(30),
      targetImages,
      signatures: [
        buildSignature('guard', {
          name: fullName,
          signedAt,
          pngHash: await uploadSignature(api, seed),
        }),
        buildSignature('trainer', {
          name: user.displayName,
          signedAt,
          pngHash: await uploadSignature(api, 0),
        }),
      ],
      ...content,
    },
    getEarlierTimestamp(0),
  );
  await api.uploadRecord(sealed);
  return sealed;
}
