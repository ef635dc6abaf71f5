export { inlinePhotos } from './inline-photos';
export { usePrintPreview, type PrintJob } from './print-job';
