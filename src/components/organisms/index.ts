export * from './ErrorBoundary';
export * from './FeedbackProvider';
export * from './ThemeProvider';
export * from './EvidenceImage';
export * from './OfflinePill';
export * from './RecordRow';
export * from './SyncStatePill';
export * from './RosterEmptyState';
