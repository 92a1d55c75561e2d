export * from './colors';
export * from './landscapes';
export * from './metrics';
export * from './typography';
