export * from './catalog';
export * from './convert';
export * from './densities';
export * from './measures';
export * from './spelling';
