export { getErrorMessage } from '@/data/errors';

export { type AppStore, createAppStore } from './createAppStore';
export type { RootState } from './rootReducer';
export * from './selectors/account';
export * from './selectors/recordStatus';
export * from './selectors/catalog';
export {
  selectDamagedSessionIds,
  selectDraft,
  selectDrafts,
  selectRecentRecords,
  selectRecordSummaries,
  selectRecordSummary,
  selectRemovableRecordCount,
  selectSyncedRecords,
  selectUnreflectedRecords,
} from './selectors/sessions';
export * from './selectors/sync';
export { type ThemePreference, themePreferenceChanged } from './slices/settings';
export type { AppDispatch, AppThunk } from './thunkContext';
export * from './thunks/auth';
export * from './thunks/drafts';
export {
  getEvidencePath,
  importEvidence,
  loadEvidenceUri,
  measureStorage,
  releaseEvidence,
} from './thunks/evidence';
export {
  loadRecord,
  removeRefusedRecord,
  removeSyncedRecords,
  verifyStoredRecord,
} from './thunks/records';
export * from './thunks/recordActions';
export { refreshCatalog } from './thunks/refresh';
export { startApp } from './thunks/startup';
export {
  handleConnectivityChange,
  handleForeground,
  requestDeletion,
  retryUploads,
} from './thunks/sync';
