import type { ColorName } from '@table-tennis/theme';

export const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
  primary: { background: 'primaryMuted', foreground: 'primary' },
  positive: { background: 'positiveMuted', foreground: 'positive' },
  negative: { background: 'negativeMuted', foreground: 'negative' },
  warning: { background: 'warningMuted', foreground: 'warning' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
