export * from './availability';
export * from './describe';
export * from './slots';
