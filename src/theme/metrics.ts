export const spacing = { xs: 4, sm: 8, md: 12, gutter: 16, section: 24, xl: 32 } as const;

export const radii = {
  control: 4,
  thumbnail: 8,
  card: 12,
  panel: 16,
  sheet: 24,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  input: 52,
  /** For controls that are used on horseback. */
  largeTouchTarget: 56,
  header: 56,
  /** Bottom padding that lets the last row scroll clear of the distress button. */
  distressClearance: 88,
} as const;
