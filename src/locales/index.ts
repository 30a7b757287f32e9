export * from './alarmText';
export * from './angleText';
export * from './dateText';
export * from './glossary';
export * from './joinDetails';
export * from './sunText';
export * from './timeText';
export * from './translate';
