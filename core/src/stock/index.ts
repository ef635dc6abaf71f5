export * from './change-unit';
export * from './level';
export * from './price';
