export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.07)' },
  button: { boxShadow: '0 3px 8px rgba(0, 180, 204, 0.25)' },
  overlay: { boxShadow: '0 6px 20px rgba(17, 24, 39, 0.25)' },
};
