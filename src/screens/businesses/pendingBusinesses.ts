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

/** The listings as they will be once the unsent edits and deletions arrive. */
export function applyBusinessChanges<Business extends { id: string }>(
  businesses: readonly Business[],
  { updates, deletions }: BusinessOperations,
): Business[] {
  return businesses
    .filter(({ id }) => !deletions.some(({ entityId, error }) => entityId === id && !error))
    .map((business) => ({
      ...business,
      ...updates.filter(({ entityId }) => entityId === business.id).at(-1)?.args.businessUpdate,
    }));
}
