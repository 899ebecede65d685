import type { SealedRecord } from '@/domain/record';
import type { Verification } from '@/domain/verification';
import type { Account, AppThunk } from '../thunkContext';

import { UserFacingError } from '@/data/errors';
import { createCorrectionDraft } from '@/domain/correction';
import { sanitizeText } from '@/domain/text';
import { buildRecordPdf, getRecordPdfFileName } from '@/pdf';

import { selectProfile } from '../selectors/account';
import { selectRecordRequalDue } from '../selectors/recordStatus';
import { withAccount } from '../thunkContext';
import { createDrafts } from './drafts';
import { getSummary, loadRecord, verifyStoredRecord } from './records';

async function loadVerifiedRecord(
  { dispatch }: Account,
  id: string,
): Promise<SealedRecord & { verification: Verification }> {
  const verification = await dispatch(verifyStoredRecord(id));
  const sealed = await dispatch(loadRecord(id));
  if (!sealed)
    throw new UserFacingError('The copy of this record on the phone can no longer be read.');
  return { ...sealed, verification };
}

/** Verifies the record, builds its PDF with that result, and opens the share sheet. */
export function exportRecordPdf(id: string): AppThunk<Promise<Verification>> {
  return withAccount(async (account) => {
    const { documents, imaging } = account.services;
    const verified = await loadVerifiedRecord(account, id);
    const { voiding, correctedBySessionId } = getSummary(account, id);
    const status = {
      voided: voiding && {
        at: voiding.voidedAt,
        byName: voiding.voidedByName,
        reason: voiding.reason,
      },
      correctedBySessionId,
      adjustedRequalDue: selectRecordRequalDue(account.getState(), id),
    };
    const pdf = await buildRecordPdf(
      { ...verified, status, exportedAt: new Date().toISOString() },
      {
        readFont: (fontFamily) => documents.readFont(fontFamily),
        resizeImage: (hash, maxSidePx) =>
          imaging.resizeImage(account.evidence.getPath(hash), maxSidePx),
      },
    );
    await documents.sharePdf(getRecordPdfFileName(verified.record), pdf);
    return verified.verification;
  });
}

/** Opens a session that corrects the record, and returns its id. */
export function startCorrection(recordId: string, reason: string): AppThunk<Promise<string>> {
  return withAccount(async (account) => {
    const { record, verification } = await loadVerifiedRecord(account, recordId);
    // A new seal over altered evidence would make it look intact.
    if (verification.status !== 'intact') {
      throw new UserFacingError(
        'This record was modified after sealing, so a correction can’t start from it.',
      );
    }
    const {
      id: instructorId,
      displayName,
      instructorCertNo,
    } = selectProfile(account.getState()).user;
    const id = account.services.crypto.createUuid();
    const instructor = { id: instructorId, displayName, instructorCertNo };
    await account.dispatch(
      createDrafts([
        createCorrectionDraft(record, { id, instructor, reason: sanitizeText(reason) }),
      ]),
    );
    return id;
  });
}
