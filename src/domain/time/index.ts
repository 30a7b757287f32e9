export * from './clockMarks';
export * from './instant';
export * from './localDate';
export * from './timeZone';
