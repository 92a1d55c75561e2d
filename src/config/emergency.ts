export const EMERGENCY_NUMBERS = ['101', '100', '102'] as const;

export type EmergencyNumber = (typeof EMERGENCY_NUMBERS)[number];

export const DEFAULT_EMERGENCY_NUMBER: EmergencyNumber = '101';

/**
 * The services' SMS lines for callers who cannot speak; the short numbers may not accept SMS.
 * They come from secondary sources: see docs/release-checklist.md.
 */
export const TEXT_LINES = [
  { service: '101', phone: '+972527000101' },
  { service: '100', phone: '+972522020100' },
] as const;

/** The server has the same limit. */
export const MAX_CONTACT_COUNT = 5;
