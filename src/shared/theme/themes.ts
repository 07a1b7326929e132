/** The meaning of a colour. `neutral` is for week-offs and inactive records; `primary` also marks leave. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'halfDay' | 'holiday' | 'neutral';

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Opaque backgrounds for text of the same tone: the tone at 10% over the card colour. */
  tints: Record<Tone, string>;
  /** Pastels for charts and for text on the header block. Their contrast on cards is too low for text. */
  accents: Record<Tone, string>;
}

const lightColors = {
  background: '#F3F4F8',
  card: '#FFFFFF',
  header: '#05264A',
  text: '#05264A',
  textSecondary: '#4A667A',
  primary: '#2164B6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E4F0FF',
  success: '#0F6B5C',
  warning: '#8A5A00',
  danger: '#B84040',
  halfDay: '#6D3FC0',
  holiday: '#A3266F',
  neutral: '#4A667A',
  divider: '#EBEBED',
  outline: '#7A8F9E',
  track: '#E4E8EF',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#B9CBE2',
  headerOverlay: 'rgba(255, 255, 255, 0.12)',
  headerDecoration: 'rgba(255, 255, 255, 0.05)',
  toast: '#14345A',
  scrim: 'rgba(4, 14, 28, 0.55)',
};

const accents: Theme['accents'] = {
  primary: '#4DA3FF',
  success: '#60C6B5',
  warning: '#F9BA53',
  danger: '#F76161',
  halfDay: '#B191F5',
  holiday: '#F08CC3',
  neutral: '#A9B8C9',
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: {
    primary: '#E4F0FF',
    success: '#E7F0EF',
    warning: '#F8EFDF',
    danger: '#F8ECEC',
    halfDay: '#F0ECF9',
    holiday: '#F6E9F1',
    neutral: '#EDF0F2',
  },
  accents,
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    background: '#0F1117',
    card: '#222636',
    header: '#0A1628',
    text: '#E4E6EB',
    textSecondary: '#9FB0C8',
    primary: '#4DA3FF',
    onPrimary: '#05264A',
    primaryContainer: '#1A2D47',
    success: '#7DD8CB',
    warning: '#FFD080',
    danger: '#F08080',
    halfDay: '#C3A6FF',
    holiday: '#F4A3D0',
    neutral: '#9FB0C8',
    divider: '#2E3344',
    outline: '#6F7C94',
    track: '#343A4F',
    toast: '#343A4F',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  tints: {
    primary: '#1A2D47',
    success: '#2B3845',
    warning: '#38373D',
    danger: '#372F3D',
    halfDay: '#32334A',
    holiday: '#373345',
    neutral: '#2F3445',
  },
  accents,
};
