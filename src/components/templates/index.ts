export * from './Screen';
export * from './ScreenFrame';
