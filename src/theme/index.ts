export * from './colors';
export * from './landscapes';
export * from './mapColors';
export * from './metrics';
export * from './typography';
