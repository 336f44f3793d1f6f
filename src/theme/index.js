export { COLORS, GRADIENTS, TINTS } from './colors';
export { MEDAL_COLORS } from './medalColors';
export { SHADOWS } from './shadows';
export { RADII, SIZES, SPACING } from './spacing';
export { FONTS, TYPOGRAPHY } from './typography';
