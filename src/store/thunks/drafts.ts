import type { Draft } from '@/domain/draft';
import type { SessionContent } from '@/domain/record';
import type { Account, AppThunk } from '../thunkContext';

import { UserFacingError } from '@/data/errors';
import { clearOutdatedSignatures, listDraftFileHashes } from '@/domain/draft';
import { listRecordFiles } from '@/domain/recordFiles';
import { summarizeRecord } from '@/domain/recordSummary';
import { sealContent } from '@/domain/seal';

import { selectDraft, selectRecordSummaries, selectRecordSummary } from '../selectors/sessions';
import { recordsSaved, sessionsRemoved } from '../slices/actions';
import { draftsSaved } from '../slices/sessions';
import { withAccount } from '../thunkContext';
import { removeOrphanedFiles, removeUnreferencedFiles } from './cleanup';
import { removeUnsavedHash } from './evidence';

function getOpenDraft(account: Account, id: string): Draft {
  const draft = selectDraft(account.getState(), id);
  if (!draft) throw new UserFacingError('This session is no longer open.');
  return draft;
}

/** Saves all of `drafts` or none. A session that exists already is left as it is. */
export function createDrafts(drafts: Draft[]): AppThunk {
  return withAccount((account) =>
    account.runExclusive(async () => {
      const state = account.getState();
      const newDrafts = drafts.filter(
        ({ content: { id } }) => !selectDraft(state, id) && !selectRecordSummary(state, id),
      );
      await account.sessions.writeDrafts(newDrafts);
      account.dispatch(draftsSaved(newDrafts));
    }),
  );
}

/**
 * Applies `update` to the latest saved drafts, and shows the result only after all are written.
 * `update` returns one draft for each of `ids`, in the same order.
 */
export function updateDrafts(ids: string[], update: (drafts: Draft[]) => Draft[]): AppThunk {
  return withAccount((account) =>
    account.runExclusive(async () => {
      const previous = ids.map((id) => getOpenDraft(account, id));
      const next = update(previous).map((draft) =>
        clearOutdatedSignatures(getOpenDraft(account, draft.content.id), draft),
      );
      await account.sessions.writeDrafts(next);
      account.dispatch(draftsSaved(next));

      const previousHashes = new Set(previous.flatMap((draft) => listDraftFileHashes(draft)));
      const nextHashes = new Set(next.flatMap((draft) => listDraftFileHashes(draft)));
      for (const hash of nextHashes) {
        if (!previousHashes.has(hash)) removeUnsavedHash(account, hash);
      }
      const droppedHashes = [...previousHashes].filter((hash) => !nextHashes.has(hash));
      await removeUnreferencedFiles(account, droppedHashes);
    }),
  );
}

export function updateDraft(id: string, update: (draft: Draft) => Draft): AppThunk {
  return updateDrafts([id], (drafts) => drafts.map((draft) => update(draft)));
}

export function discardDraft(id: string): AppThunk {
  return withAccount((account) =>
    account.runExclusive(async () => {
      const draft = selectDraft(account.getState(), id);
      if (!draft) return;
      await account.sessions.removeDraft(id);
      account.dispatch(sessionsRemoved([id]));
      await removeUnreferencedFiles(account, listDraftFileHashes(draft));
    }),
  );
}

export function removeDamagedSession(id: string): AppThunk {
  return withAccount((account) =>
    account.runExclusive(async () => {
      await account.sessions.removeDraft(id);
      await account.sessions.removeRecord(id);
      account.dispatch(sessionsRemoved([id]));
      await removeOrphanedFiles(account);
    }),
  );
}

function checkCorrection(account: Account, { correctedSessionId }: SessionContent): void {
  const isAlreadyCorrected =
    correctedSessionId !== null &&
    selectRecordSummaries(account.getState()).some(
      (summary) =>
        summary.correctedSessionId === correctedSessionId ||
        (summary.id === correctedSessionId && summary.correctedBySessionId !== null),
    );
  if (isAlreadyCorrected) {
    throw new UserFacingError('The original record already has a correction. Correct that one.');
  }
}

async function checkFiles({ evidence }: Account, content: SessionContent): Promise<void> {
  for (const { hash, label } of listRecordFiles(content)) {
    if ((await evidence.computeHash(hash)) !== hash) {
      throw new UserFacingError(`${label} is missing or damaged. Capture it again, then seal.`);
    }
  }
}

/** Resolves once the record is stored and queued. Sealing a sealed session does nothing. */
export function sealDraft(id: string): AppThunk {
  return withAccount((account) =>
    account.runExclusive(async () => {
      if (selectRecordSummary(account.getState(), id)) return;
      const { sessions, services } = account;
      const draft = getOpenDraft(account, id);
      checkCorrection(account, draft.content);
      await checkFiles(account, draft.content);
      const sealed = await sealContent(draft.content, new Date().toISOString(), (text) =>
        services.crypto.hashText(text),
      );

      await sessions.writeRecord(sealed);
      // That write is the seal. Start-up repeats the next two when they fail or are interrupted.
      const summary = summarizeRecord(sealed);
      await Promise.allSettled([sessions.writeSummary(summary), sessions.removeDraft(id)]);
      account.dispatch(recordsSaved([summary]));
      account.scheduler.requestRun();
      await removeUnreferencedFiles(
        account,
        draft.pendingPhotos.map((photo) => photo.rawHash),
      );
    }),
  );
}
