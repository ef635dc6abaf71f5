export { html, type Content, type Html } from './html';
export * from './page';
export * from './parts';
export { PAGE_MARGIN_MM } from './print-style';
