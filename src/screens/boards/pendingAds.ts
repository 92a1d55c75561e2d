import type { AdDetail, AdSummary, AdUpdate, UserSummary } from '../../api/generated/endpoints';
import type { Operation } from '../../outbox/operations';

const AD_LIFETIME_MS = 60 * 24 * 60 * 60 * 1000;

export interface AdOperations {
  creations: Operation<'createAd'>[];
  updates: Operation<'updateAd'>[];
  statusChanges: Operation<'setAdStatus'>[];
  favoriteChanges: Operation<'setAdFavorite'>[];
  deletions: Operation<'deleteAd'>[];
}

type AdState = Pick<AdSummary, 'id' | 'status' | 'expiresAt'>;

function estimateExpiry({ createdAt }: Operation): string {
  return new Date(Date.parse(createdAt) + AD_LIFETIME_MS).toISOString();
}

function completeFields(fields: AdUpdate) {
  const horse = { ageYears: null, sex: null, breed: null, heightCm: null, riderLevel: null };
  const coverUrl = fields.photoUrls?.[0] ?? null;
  return { ...horse, description: '', photoUrls: [], ...fields, coverUrl };
}

export function buildPendingAd(
  creation: Operation<'createAd'>,
  seller: UserSummary,
): AdDetail & AdSummary {
  return {
    ...completeFields(creation.args.adCreate),
    id: creation.entityId,
    userId: seller.id,
    seller,
    status: 'active',
    isFavorite: false,
    hiddenAt: null,
    createdAt: creation.createdAt,
    expiresAt: estimateExpiry(creation),
  };
}

function applyChanges<Ad extends AdState>(ad: Ad, operations: AdOperations): Ad {
  const isOfAd = ({ args }: { args: { adId: string } }) => args.adId === ad.id;
  const update = operations.updates.filter(isOfAd).at(-1);
  const statusChange = operations.statusChanges.filter(isOfAd).at(-1);
  const favoriteChange = operations.favoriteChanges.filter(isOfAd).at(-1);
  const status = statusChange?.args.adStatusUpdate.status;
  // A cached copy can outlive the ad.
  const hasExpired = ad.status === 'active' && Date.parse(ad.expiresAt) <= Date.now();
  // The same object lets a memoised row skip its render.
  if (!update && !statusChange && !favoriteChange && !hasExpired) return ad;
  return {
    ...ad,
    ...(update && completeFields(update.args.adUpdate)),
    ...(favoriteChange && !favoriteChange.error && favoriteChange.args.adFavoriteUpdate),
    status: status ?? (hasExpired ? 'expired' : ad.status),
    expiresAt: statusChange && status === 'active' ? estimateExpiry(statusChange) : ad.expiresAt,
  };
}

/** The ads as they will be once the unsent changes arrive. */
export function applyAdChanges<Ad extends AdState>(
  ads: readonly Ad[],
  operations: AdOperations,
): (Ad & { isFavorite?: boolean })[] {
  const deletedIds = operations.deletions.flatMap(({ entityId, error }) => (error ? [] : entityId));
  return ads.filter(({ id }) => !deletedIds.includes(id)).map((ad) => applyChanges(ad, operations));
}
