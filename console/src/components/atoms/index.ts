export * from './Avatar';
export * from './DateText';
export * from './Detail';
export * from './DocumentTitle';
export * from './Logo';
export * from './StatusPill';
export * from './TextLink';
