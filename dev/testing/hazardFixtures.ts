import { buildReportRequest } from '../../src/screens/hazards/reportForm';

export function createAuthority(fields = {}) {
  const names = { nameHe: 'חוף הכרמל', nameEn: 'Hof HaCarmel' };
  return { kind: 'municipality', code: '5515', ...names, hasAddress: true, ...fields };
}

export function createStatusChange(fields = {}) {
  return {
    status: 'submitted',
    changedAt: '2027-01-01T08:00:00Z',
    actor: 'reporter',
    note: '',
    authorityNameHe: 'חוף הכרמל',
    authorityNameEn: 'Hof HaCarmel',
    ...fields,
  };
}

/** The reporter's view of a submitted report. */
export function createReport(fields = {}) {
  return {
    id: 'report',
    category: 'fence',
    description: 'Torn wire',
    lat: 32.73,
    lng: 35.005,
    mediaUrls: [],
    observedAt: '2027-01-01T08:00:00Z',
    createdAt: '2027-01-01T08:00:00Z',
    confirmedAt: null,
    hiddenAt: null,
    status: 'submitted',
    authority: createAuthority(),
    isMine: true,
    history: [createStatusChange()],
    isDeliveryDelayed: false,
    confirmationCount: 0,
    clearedCount: 0,
    myAnswer: null,
    ...fields,
  };
}

export function createReportRequest(id) {
  const { category, description, mediaUrls, observedAt, lat, lng } = createReport();
  const position = { lat, lng };
  return buildReportRequest(id, { category, description, mediaUrls, observedAt, position });
}
