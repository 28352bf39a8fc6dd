export * from './app';
export * from './console';
export * from './flows';
export * from './installApp';
export * from './interactions';
export * from './queries';
export * from './samples';
