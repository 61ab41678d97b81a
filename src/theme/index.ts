export { corners, sizes, space } from './metrics';
export { palette, type Tone } from './palette';
export { fonts, textStyles } from './textStyles';
