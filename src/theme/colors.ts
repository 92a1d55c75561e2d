export const colors = {
  accent: '#FFB800',
  accentText: '#B45309',
  accentTint: '#FFFBEB',
  accentTintStrong: '#FEF3C7',
  accentBorder: '#FDE68A',

  heading: '#0F172A',
  body: '#334155',
  secondary: '#64748B',
  onDark: '#FFFFFF',
  secondaryOnDark: '#CBD5E1',

  card: '#FFFFFF',
  page: '#F8FAFC',
  panel: '#1E293B',
  dark: '#0F172A',
  mapLand: '#F1EFE7',
  scrim: 'rgba(15, 23, 42, 0.55)',
  translucentWhite: 'rgba(255, 255, 255, 0.3)',
  transparent: 'transparent',

  divider: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#94A3B8',

  trackStart: '#10B981',
  position: '#3B82F6',
  /** Reserved for the distress button and its screen. */
  distress: '#E11D48',
} as const;

/** Text on a tint, for badges, banners and icon tiles. */
export const tones = {
  blue: { text: '#1D4ED8', tint: '#EFF6FF' },
  green: { text: '#047857', tint: '#ECFDF5' },
  amber: { text: '#B45309', tint: '#FFFBEB' },
  red: { text: '#B91C1C', tint: '#FEF2F2' },
  slate: { text: '#475569', tint: '#F1F5F9' },
} as const;

export type Tone = keyof typeof tones;

export const shadows = {
  floating: '0 4px 12px rgba(15, 23, 42, 0.12)',
  distress: '0 4px 12px rgba(225, 29, 72, 0.35)',
} as const;
