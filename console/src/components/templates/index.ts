export * from './AppShell';
export * from './AuthLayout';
export * from './PageLayout';
