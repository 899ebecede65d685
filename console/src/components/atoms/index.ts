export * from './Avatar';
export * from './DateText';
export * from './Detail';
export * from './DocumentTitle';
export * from './EmailText';
export * from './Logo';
export * from './StatusPill';
export * from './TextLink';
