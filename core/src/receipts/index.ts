export * from './lines';
export * from './purchase';
