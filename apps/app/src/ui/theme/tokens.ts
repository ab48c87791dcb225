export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

const light = {
  ground: '#f4f6f5',
  card: '#ffffff',
  line: '#dde3e1',
  buttonLine: '#cfd7d5',
  fieldLine: '#85938f',
  scrim: '#0b161499',
  ink: '#14211f',
  muted: '#566562',
  /** Text on a filled button. */
  inverse: '#ffffff',
  neutral: '#44524f',
  accent: '#0b6e66',
  success: '#1c6b35',
  warning: '#845200',
  danger: '#b3261e',
  info: '#1d5aa3',
  /** The pale ground that goes behind each tone. */
  wash: {
    neutral: '#ebefee',
    accent: '#e3f3f0',
    success: '#e4f4e8',
    warning: '#fdf1d8',
    danger: '#fce9e7',
    info: '#e6effb',
  },
  /** Behind people's initials. They mean nothing. */
  tints: ['#cfe9e4', '#d6e4f7', '#e4ddf5', '#f6dde4', '#f6e4c8', '#dfeacb'],
};

const dark: Colors = {
  ground: '#0e1514',
  card: '#17211f',
  line: '#2b3936',
  buttonLine: '#475955',
  fieldLine: '#677874',
  scrim: '#000000b3',
  ink: '#e8efed',
  muted: '#9fb0ac',
  inverse: '#08201d',
  neutral: '#bdcbc8',
  accent: '#55cfc0',
  success: '#7ed696',
  warning: '#f0bd5e',
  danger: '#ff9b92',
  info: '#92bdf7',
  wash: {
    neutral: '#24302e',
    accent: '#123430',
    success: '#17321f',
    warning: '#382b10',
    danger: '#3d1c19',
    info: '#172a44',
  },
  tints: ['#1f4a44', '#263f5e', '#40375f', '#573340', '#544122', '#384826'],
};

export type Colors = typeof light;
export type TextColor = Tone | 'ink' | 'muted' | 'inverse';
export const palettes = { light, dark };

/** Steps of the 4 px grid. */
export const space = (steps: number): number => steps * 4;

export const radius = { control: 8, card: 12, round: 999 };

export const TOUCH_SIZE = 44;

export const typeScale = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tiny: { fontSize: 11, lineHeight: 16, fontWeight: '500' },
} as const;
