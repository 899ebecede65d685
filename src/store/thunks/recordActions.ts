import type { SealedRecord } from '@/domain/record';
import type { Verification } from '@/domain/verification';
import type { AppDispatch, AppThunk } from '../thunkContext';

import { UserFacingError } from '@/data/errors';
import { createCorrectionDraft } from '@/domain/correction';
import { buildRecordPdf, getRecordPdfFileName } from '@/pdf';

import { selectProfile } from '../selectors/account';
import { selectCorrectionId, selectRecordRequalDue } from '../selectors/recordStatus';
import { selectRecordSummary } from '../selectors/sessions';
import { createDrafts } from './drafts';
import { getEvidencePath } from './evidence';
import { loadRecord, verifyStoredRecord } from './records';

async function loadVerifiedRecord(
  dispatch: AppDispatch,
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
  return async (dispatch, getState, { services: { documents, imaging } }) => {
    const verified = await loadVerifiedRecord(dispatch, id);
    const voiding = selectRecordSummary(getState(), id)?.voiding ?? null;
    const status = {
      voided: voiding && {
        at: voiding.voidedAt,
        byName: voiding.voidedByName,
        reason: voiding.reason,
      },
      correctedBySessionId: selectCorrectionId(getState(), id),
      adjustedRequalDue: selectRecordRequalDue(getState(), id),
    };
    const pdf = await buildRecordPdf(
      { ...verified, status, exportedAt: new Date().toISOString() },
      {
        readFont: (fontFamily) => documents.readFont(fontFamily),
        resizeImage: (hash, maxSidePx) =>
          imaging.resizeImage(dispatch(getEvidencePath(hash)), maxSidePx),
      },
    );
    await documents.sharePdf(getRecordPdfFileName(verified.record), pdf);
    return verified.verification;
  };
}

/** Opens a session that corrects the record, and returns its id. */
export function startCorrection(recordId: string, reason: string): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services }) => {
    const { record, verification } = await loadVerifiedRecord(dispatch, recordId);
    // A new seal over altered evidence would make it look intact.
    if (verification.status !== 'intact') {
      throw new UserFacingError(
        'This record was modified after sealing, so a correction can’t start from it.',
      );
    }
    const { id: instructorId, displayName, instructorCertNo } = selectProfile(getState()).user;
    const id = services.crypto.createUuid();
    const instructor = { id: instructorId, displayName, instructorCertNo };
    await dispatch(createDrafts([createCorrectionDraft(record, { id, instructor, reason })]));
    return id;
  };
}
