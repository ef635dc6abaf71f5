export { discardImage, pickImages, type PickedImage } from '../device/images';
export { PhotoCarousel } from './PhotoCarousel';
export { PhotoImage } from './PhotoImage';
export { PhotoPicker } from './PhotoPicker';
export { PhotoRow } from './PhotoRow';
export { PhotoStrip } from './PhotoStrip';
export { PhotoViewer } from './PhotoViewer';
export { Thumbnail } from './Thumbnail';
export { attachPhotos } from './uploads';
