const SHARED = {
  action: '#405DF0',
  actionLight: '#6E86FF',
  chosen: '#266BEB',
  warning: '#FFB340',
  danger: '#C62F2F',
  success: '#22C842',
  now: '#F14440',
  /** Text and icons on `action`, `chosen`, `danger` and the tab bar. */
  onFill: '#FFFFFF',
  /** Text on `warning`. */
  ink: '#303334',
  tabBar: '#3B3B3B',
  tabIdle: '#B9BBBB',
  drawing: '#8B8E8E',
  scrim: '#000000B8',
  glow: '0 0 16px #405DF099',
};

const DARK = {
  ...SHARED,
  page: '#303334',
  card: '#3F4145',
  /** Rows that are outlined: Organize and Settings. */
  row: '#3F4145',
  rowBorder: '#55575B',
  /** Hairlines, and empty tracks on the page. */
  line: '#4A4D4E',
  /** Empty tracks and idle marks on a card. */
  track: '#585A5E',
  text: '#FFFFFF',
  secondary: '#B9BBBB',
  actionText: '#9DAEFF',
  warningText: '#FFB340',
  warningWash: '#4C4333',
  dangerText: '#FF9A94',
  successText: '#5FD67A',
  event: '#484B4D',
  /** The Timeline outside working hours. */
  offHours: '#292C2D',
  toast: '#1C1E1F',
  shadow: '0 0 16px #00000059',
};

export type Palette = typeof DARK;

const LIGHT: Palette = {
  ...SHARED,
  page: '#FFFFFF',
  card: '#F1F1F0',
  row: '#FAFBFF',
  rowBorder: '#D5DBFC',
  line: '#E4E5E5',
  track: '#D6D6D5',
  text: '#303334',
  secondary: '#5A5A5A',
  actionText: '#3550DC',
  warningText: '#8A5300',
  warningWash: '#FFF2DD',
  dangerText: '#B92626',
  successText: '#006E14',
  event: '#E6E7E7',
  offHours: '#F7F7F6',
  toast: '#303334',
  shadow: '0 0 16px #00000030',
};

export const PALETTES = { dark: DARK, light: LIGHT };

export type Scheme = keyof typeof PALETTES;

/** The colours of areas, projects, tags and habits, with the shade of their text in each scheme. */
export const SWATCHES = {
  indigo: { solid: '#405DF0', dark: '#9DAEFF', light: '#3550DC' },
  green: { solid: '#22C842', dark: '#5FD67A', light: '#006E14' },
  teal: { solid: '#059F9A', dark: '#4FD1CB', light: '#036965' },
  blue: { solid: '#0097EC', dark: '#6CC0FF', light: '#0460A3' },
  red: { solid: '#F14440', dark: '#FF9A94', light: '#B92626' },
  pink: { solid: '#E1306C', dark: '#FF9BBE', light: '#B41E55' },
  orange: { solid: '#F39158', dark: '#F8A877', light: '#96450F' },
  slate: { solid: '#3B5E83', dark: '#9CC2EE', light: '#3B5E83' },
};

export type SwatchName = keyof typeof SWATCHES;
