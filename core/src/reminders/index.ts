export * from './deadlines';
export * from './plan';
