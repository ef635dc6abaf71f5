export * from './runs';
export * from './starters';
