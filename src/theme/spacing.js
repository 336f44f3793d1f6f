export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  card: 14,
  screen: 16,
};

export const RADII = {
  input: 10,
  button: 12,
  card: 14,
  panel: 16,
  sheet: 20,
  pill: 999,
};

export const SIZES = {
  touchTarget: 44,
  button: 52,
  input: 54,
  centerButton: 56,
  header: 56,
};
