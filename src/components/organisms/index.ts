export * from './ErrorBoundary';
export * from './FeedbackProvider';
export * from './ThemeProvider';
