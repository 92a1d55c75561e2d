import type { BusinessDetail } from '../../api/generated/endpoints';
import type { Operation } from '../../outbox/operations';

export interface BusinessOperations {
  creations: Operation<'createBusiness'>[];
  updates: Operation<'updateBusiness'>[];
  deletions: Operation<'deleteBusiness'>[];
}

export function buildPendingBusiness({ args }: Operation<'createBusiness'>): BusinessDetail {
  return {
    serviceArea: '',
    description: '',
    ...args.businessCreate,
    verified: false,
    hiddenAt: null,
    hasMobilePhone: false,
    isMine: true,
    isClaimable: false,
    claimStatus: null,
  };
}

type ListedBusiness = Pick<BusinessDetail, 'id'> & Partial<Pick<BusinessDetail, 'phone'>>;

function applyUpdate<Business extends ListedBusiness>(
  business: Business,
  updates: BusinessOperations['updates'],
): Business {
  const update = updates.filter(({ entityId }) => entityId === business.id).at(-1);
  // The same object lets a memoised row skip its render.
  if (!update) return business;
  const fields = update.args.businessUpdate;
  // Only the server classifies a phone number.
  const phoneFields = fields.phone !== business.phone && { hasMobilePhone: false };
  return { ...business, ...fields, ...phoneFields };
}

/** The listings as they will be once the unsent edits and deletions arrive. */
export function applyBusinessChanges<Business extends ListedBusiness>(
  businesses: readonly Business[],
  { updates, deletions }: BusinessOperations,
): Business[] {
  return businesses
    .filter(({ id }) => !deletions.some(({ entityId, error }) => entityId === id && !error))
    .map((business) => applyUpdate(business, updates));
}
