export * from './Avatar';
export * from './DocumentTitle';
export * from './Logo';
export * from './StatusPill';
export * from './TextLink';
