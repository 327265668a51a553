const INK = '#252233';

const lightColors = {
  textPrimary: INK,
  textSecondary: '#646A76',
  /** Text on a `textPrimary` background, such as the primary button. */
  textInverse: '#FFFFFF',
  /** Secondary text on the brand gradient or a tinted header. */
  textOnGradient: '#3F4254',
  background: '#F6F7F8',
  surface: '#FFFFFF',
  /** The selected segment of a segmented control. */
  surfaceRaised: '#FFFFFF',
  fill: '#EEF1F2',
  fillOnGradient: 'rgba(255, 255, 255, 0.5)',
  separator: '#E5E5EA',
  /** The track of a switch that is off, and neutral chart marks. */
  neutral: '#C9CCD1',
  positive: '#0A7548',
  negative: '#BE2F3A',
  accent: '#10BC74',
  scrim: 'rgba(20, 18, 29, 0.55)',
  switchThumb: '#FFFFFF',
  /** The dark tile behind the date, the countdown and toasts. */
  tile: INK,
  tileAccent: '#A0F5A0',
  tileText: '#FFFFFF',
  tileTextSecondary: '#C9C7D6',
  tileTrack: 'rgba(255, 255, 255, 0.16)',
  /** For marks on the light brand gradient, in both themes. */
  ink: INK,
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  textPrimary: '#F4F3FA',
  textSecondary: '#A5A3B8',
  textInverse: INK,
  textOnGradient: '#D5D3E3',
  background: '#14121D',
  surface: '#211E2E',
  surfaceRaised: '#4A4661',
  fill: '#2E2B3E',
  fillOnGradient: 'rgba(255, 255, 255, 0.12)',
  separator: '#353247',
  neutral: '#55516B',
  positive: '#53EFAE',
  negative: '#FCA1A2',
  accent: '#53EFAE',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

type GradientColors = readonly [string, string, string, string];

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  /** From the bottom left to the top right. */
  brandGradient: GradientColors;
  /** `boxShadow` values. */
  shadows: { card: string; raised: string; floating: string };
}

export const lightTheme: Theme = {
  colorScheme: 'light',
  colors: lightColors,
  brandGradient: ['#D1CCFF', '#8CE6F3', '#7AF0C4', '#C7FB33'],
  shadows: {
    card: '0 2px 10px rgba(37, 34, 51, 0.05)',
    raised: '0 1px 3px rgba(37, 34, 51, 0.16)',
    floating: '0 6px 16px rgba(37, 34, 51, 0.22)',
  },
};

export const darkTheme: Theme = {
  colorScheme: 'dark',
  colors: darkColors,
  brandGradient: ['#2F2A5E', '#16485A', '#12523F', '#3C5214'],
  shadows: {
    card: '0 2px 10px rgba(0, 0, 0, 0.12)',
    raised: '0 1px 3px rgba(0, 0, 0, 0.3)',
    floating: '0 6px 16px rgba(0, 0, 0, 0.5)',
  },
};
