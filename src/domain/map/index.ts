export * from './cityLabels';
export * from './mercator';
export * from './viewport';
export * from './worldOutline';
