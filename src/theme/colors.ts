/** A meaning that has a foreground colour and a tint to show it on. */
export type Tone =
  | 'bill'
  | 'warranty'
  | 'contract'
  | 'other'
  | 'link'
  | 'success'
  | 'warning'
  | 'danger'
  | 'neutral';

const LIGHT_COLORS = {
  background: '#F7F6F2',
  surface: '#FFFFFF',
  surfaceMuted: '#EDEBE5',
  border: '#E6E3DC',
  control: '#C9C6BD',
  text: '#16171B',
  textSecondary: '#5E6068',
  primary: '#16171B',
  onPrimary: '#FFFFFF',
  summary: '#16171B',
  backdrop: 'rgba(14, 15, 18, 0.48)',
  switchOn: '#2446C7',
  bill: '#2446C7',
  link: '#2446C7',
  warranty: '#16703F',
  success: '#16703F',
  contract: '#6738BD',
  other: '#0F6876',
  warning: '#8A5300',
  danger: '#BF2A1E',
  neutral: '#5E6068',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#0E0F12',
  surface: '#1A1B20',
  surfaceMuted: '#282A31',
  border: '#2A2C33',
  control: '#4A4D57',
  text: '#F3F2EE',
  textSecondary: '#A3A5AE',
  primary: '#F3F2EE',
  onPrimary: '#16171B',
  summary: '#22242C',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  switchOn: '#5873E0',
  bill: '#9DB2FF',
  link: '#9DB2FF',
  warranty: '#74D6A0',
  success: '#74D6A0',
  contract: '#C4A8FF',
  other: '#72CFDF',
  warning: '#F2BD62',
  danger: '#FF9285',
  neutral: '#A3A5AE',
};

const LIGHT_TINTS: Record<Tone, string> = {
  bill: '#E6EBFC',
  link: '#E6EBFC',
  warranty: '#E0F2E7',
  success: '#E0F2E7',
  contract: '#EEE7FB',
  other: '#DFF1F4',
  warning: '#FCF0D8',
  danger: '#FCE9E6',
  neutral: LIGHT_COLORS.surfaceMuted,
};

const DARK_TINTS: Record<Tone, string> = {
  bill: '#1E2748',
  link: '#1E2748',
  warranty: '#153224',
  success: '#153224',
  contract: '#2D2247',
  other: '#133036',
  warning: '#382B12',
  danger: '#3D1D1A',
  neutral: DARK_COLORS.surfaceMuted,
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  tints: Record<Tone, string>;
}

export const LIGHT_THEME: Theme = { scheme: 'light', colors: LIGHT_COLORS, tints: LIGHT_TINTS };
export const DARK_THEME: Theme = { scheme: 'dark', colors: DARK_COLORS, tints: DARK_TINTS };

/** Pages and QR codes are white in both themes, and so are the marks drawn on them. */
export const PAPER_COLORS = {
  paper: '#FFFFFF',
  mark: LIGHT_COLORS.link,
  markFill: 'rgba(36, 70, 199, 0.12)',
  detectedCode: '#1DB863',
};
