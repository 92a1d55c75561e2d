export const AD_ID = '5b1f0c52-7a3e-4c0b-9a55-0d6f3c1e2a01';
export const SELLER = {
  id: '5b1f0c52-7a3e-4c0b-9a55-0d6f3c1e2a02',
  displayName: 'Samir',
  avatarUrl: null,
};

/** Has the fields of both a list item and a detail. */
export function createAd(fields = {}) {
  return {
    id: AD_ID,
    userId: SELLER.id,
    seller: SELLER,
    board: 'horses',
    category: 'trail',
    title: 'Arabian mare',
    description: '',
    priceIls: 28000,
    region: 'north',
    coverUrl: '/media/1.jpg',
    photoUrls: ['/media/1.jpg', '/media/2.jpg'],
    ageYears: 7,
    sex: 'mare',
    breed: null,
    heightCm: null,
    riderLevel: null,
    status: 'active',
    isFavorite: false,
    hiddenAt: null,
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 60 * 24 * 3_600_000).toISOString(),
    ...fields,
  };
}
