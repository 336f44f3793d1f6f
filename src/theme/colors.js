export const COLORS = {
  navy: '#0A3D62',
  // White text has only 2.5:1 contrast on the accent, so it is never a text background.
  accent: '#00B4CC',
  teal: '#007C8C',
  link: '#006B7A',
  star: '#F59E0B',
  success: '#15803D',
  warning: '#92400E',
  danger: '#BE123C',

  background: '#F4F5F7',
  surface: '#FFFFFF',
  surfaceDark: '#1F2937',
  track: '#E9ECF1',
  divider: '#EEF0F3',
  border: '#E5E7EB',
  controlBorder: '#CDD2DA',
  icon: '#8891A0',

  text: '#111827',
  textLabel: '#374151',
  textSecondary: '#5B6472',
  textInverse: '#FFFFFF',

  transparent: 'transparent',
  panelInset: 'rgba(0, 0, 0, 0.24)',
  panelRing: 'rgba(255, 255, 255, 0.08)',
  panelTrack: 'rgba(255, 255, 255, 0.22)',
};

export const TINTS = {
  teal: { background: '#D6F0F4', foreground: COLORS.link },
  green: { background: '#DCFCE7', foreground: COLORS.success },
  amber: { background: '#FEF3C7', foreground: COLORS.warning },
  red: { background: '#FFE4E6', foreground: COLORS.danger },
  blue: { background: '#DBEAFE', foreground: '#1D4ED8' },
  violet: { background: '#EDE9FE', foreground: '#6D28D9' },
  gray: { background: '#F3F4F6', foreground: '#4B5563' },
};

/** Props for LinearGradient. */
export const GRADIENTS = {
  panel: {
    colors: [COLORS.navy, COLORS.teal, '#0890A2'],
    locations: [0.05, 0.8, 1],
    start: { x: 0, y: 0.2 },
    end: { x: 1, y: 0.8 },
  },
  button: {
    colors: ['#008294', COLORS.link],
    start: { x: 0, y: 0 },
    end: { x: 1, y: 0 },
  },
};
