export {colors, tones} from './colors';
export {radii, sizes, spacing} from './metrics';
export {fonts, textScales, typeStyles} from './type';
