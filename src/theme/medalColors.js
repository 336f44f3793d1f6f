export const MEDAL_COLORS = {
  gold: { light: '#FCD34D', base: '#E88A06', dark: '#92400E' },
  violet: { light: '#B9A3FC', base: '#7C3AED', dark: '#4C1D95' },
  blue: { light: '#5CCBF7', base: '#1D6FE0', dark: '#1E3A8A' },
  green: { light: '#6EE7A0', base: '#16A34A', dark: '#14532D' },
  locked: { light: '#E1E5EB', base: '#AEB6C2', dark: '#6B7482' },
};
