export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const SCREEN_MARGIN = 24;

export const radii = {
  control: 12,
  card: 16,
  sheet: 20,
  header: 30,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  badge: 40,
  addButton: 56,
} as const;

export const durationsMs = {
  press: 150,
  transition: 220,
  chart: 300,
} as const;
