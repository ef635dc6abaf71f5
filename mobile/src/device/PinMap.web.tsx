export { SketchMap as PinMap } from './SketchMap';
