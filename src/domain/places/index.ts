export * from './citySearch';
export * from './cityTable';
export * from './coordinates';
export * from './distance';
export * from './place';
export * from './searchKey';
export * from './timeZoneLookup';
export * from './timeZoneSearch';
