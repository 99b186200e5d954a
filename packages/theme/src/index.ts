const fixedColors = {
  accent: '#FF8A1F',
  onAccent: '#1F1000',
  sideA: '#1447E6',
  sideB: '#D02B3A',
  onSide: '#FFFFFF',
  onHero: '#FFFFFF',
  onHeroMuted: '#B9C6EA',
  /** Fills and rules drawn over `hero`. */
  heroOverlay: 'rgba(255, 255, 255, 0.14)',
  positiveHeroOverlay: 'rgba(79, 217, 154, 0.16)',
  negativeHeroOverlay: 'rgba(255, 138, 144, 0.16)',
  /** Badges drawn over a side's colour. */
  sideOverlay: 'rgba(0, 0, 0, 0.25)',
  backdrop: 'rgba(4, 8, 20, 0.62)',
};

export const lightColors = {
  ...fixedColors,
  background: '#F4F6FA',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EDF5',
  surfaceSelected: '#FFFFFF',
  border: '#DDE3EE',
  text: '#0B1530',
  textMuted: '#566280',
  primary: '#1447E6',
  primaryMuted: '#E4EBFF',
  positive: '#0B7A4B',
  positiveMuted: '#DDF5E8',
  negative: '#C0262F',
  negativeMuted: '#FDE7E8',
  warning: '#7A4A00',
  warningMuted: '#FFF0D1',
  hero: '#0A1A4A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#070C1B',
  surface: '#111A33',
  surfaceMuted: '#1A2547',
  surfaceSelected: '#2B3A6E',
  border: '#24305A',
  text: '#F3F6FF',
  textMuted: '#9AA8CC',
  primary: '#8AABFF',
  primaryMuted: '#182A63',
  positive: '#4FD99A',
  positiveMuted: '#0F3528',
  negative: '#FF8A90',
  negativeMuted: '#431A22',
  warning: '#FFCF70',
  warningMuted: '#3A2A08',
  hero: '#10266B',
};

/** Each has a contrast of at least 4.5:1 with white. */
export const avatarColors = [
  '#1447E6',
  '#0B7A6B',
  '#B4470B',
  '#B3246B',
  '#5B3FC4',
  '#0B6E99',
  '#8A3FCB',
  '#8A4B2D',
  '#56690F',
  '#33669A',
] as const;

export const radii = { badge: 12, button: 16, card: 20, hero: 24, scoreHalf: 28, pill: 999 } as const;

export const sizes = {
  screenMargin: 16,
  cardGap: 12,
  buttonHeight: 54,
  touchTarget: 44,
  maxOverlayWidth: 520,
} as const;
