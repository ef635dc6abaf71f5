export * from './costing-sheet';
export * from './recipe-cards';
