import type { Category } from '../domain/holding';
import type { Theme } from './theme';

const TONES = {
  amber: { tint: '#F0BF54', shade: '#8A6208' },
  green: { tint: '#53EFAE', shade: '#0A7548' },
  violet: { tint: '#9D97E9', shade: '#574FC0' },
  cyan: { tint: '#32C4DE', shade: '#0B6F82' },
  orange: { tint: '#FFAF7B', shade: '#A5501A' },
  lime: { tint: '#93C90A', shade: '#53730A' },
  blue: { tint: '#8FB4FF', shade: '#2F5CB8' },
  red: { tint: '#FCA1A2', shade: '#BE2F3A' },
  grey: { tint: '#A5A3B8', shade: '#55516B' },
} as const;

export type Tone = keyof typeof TONES;

export const CATEGORY_TONES: Record<Category, Tone> = {
  cash: 'amber',
  isa_fund: 'green',
  pension: 'violet',
  stock: 'cyan',
  crypto: 'orange',
  property: 'lime',
  vehicle: 'blue',
  mortgage: 'red',
  loan: 'red',
  credit_card: 'red',
};

export interface ToneColors {
  /** For bars and chart marks. */
  tint: string;
  /** `tint` at 20% opacity. */
  background: string;
  /** For icons on `background`. */
  foreground: string;
}

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

export function getToneColors(tone: Tone, theme: Theme): ToneColors {
  const { tint, shade } = TONES[tone];
  return {
    tint,
    background: applyOpacity(tint, 0.2),
    foreground: theme.colorScheme === 'dark' ? tint : shade,
  };
}
