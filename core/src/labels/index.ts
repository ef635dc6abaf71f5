export * from './address';
export * from './sheet';
