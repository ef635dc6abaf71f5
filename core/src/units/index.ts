export * from './catalog';
export * from './convert';
