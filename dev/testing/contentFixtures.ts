export const EVENT_ID = '00000000-0000-4000-8000-0000000000e1';
export const ARTICLE_ID = '00000000-0000-4000-8000-0000000000a1';

export function createEvent(fields = {}) {
  return {
    id: EVENT_ID,
    title: 'Winter cup',
    type: 'competition',
    startsAt: '2099-01-14T06:00:00Z',
    endsAt: '2099-01-16T15:00:00Z',
    region: 'center',
    venue: 'Hefer arena',
    lat: 32.37,
    lng: 34.91,
    description: 'Bring a passport',
    imageUrl: null,
    publishedAt: '2027-01-01T00:00:00Z',
    isInterested: false,
    interestedCount: 4,
    ...fields,
  };
}

export function createArticle(fields = {}) {
  return {
    id: ARTICLE_ID,
    title: 'Hooves in winter',
    category: 'grooming',
    summary: '',
    bodyHtml: '<p>Mud</p>',
    blocks: [{ kind: 'paragraph', text: 'Mud', imageUrl: null }],
    coverUrl: null,
    videoId: null,
    readingMinutes: 1,
    isLead: false,
    publishedAt: '2027-01-01T00:00:00Z',
    ...fields,
  };
}
