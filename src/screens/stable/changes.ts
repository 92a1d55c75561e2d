import type { EndpointArgs } from '../../api/endpointTypes';
import type {
  CareRecordDetail,
  CareRecordUpdate,
  HorseDetail,
  HorseUpdate,
  ProfessionalCreate,
  ProfessionalDetail,
  Stable,
} from '../../api/generated/endpoints';
import type { Operation } from '../../outbox/operations';
import { dedupeById } from '../../utils/lists';

export const STABLE_ENDPOINTS = [
  'createHorse',
  'updateHorse',
  'deleteHorse',
  'createCareRecord',
  'updateCareRecord',
  'deleteCareRecord',
  'linkProfessional',
  'updateProfessional',
  'unlinkProfessional',
] as const;

type StableEndpoint = (typeof STABLE_ENDPOINTS)[number];

export type StableChange = {
  [Name in StableEndpoint]: { endpoint: Name; args: EndpointArgs<Name> };
}[StableEndpoint];

const EMPTY_STABLE: Stable = {
  horses: [],
  careRecords: [],
  professionals: [],
  recentRides: [],
};

export function isStableOperation(operation: Operation): operation is Operation & StableChange {
  return STABLE_ENDPOINTS.some((endpoint) => endpoint === operation.endpoint);
}

function toHorseFields(body: HorseUpdate) {
  return { breed: null, birthYear: null, color: null, photoUrl: null, ...body };
}

function toRecordFields(body: CareRecordUpdate) {
  return { vaccine: null, nextDue: null, notes: '', performedBy: null, businessId: null, ...body };
}

function toProfessional(horseId: string, body: ProfessionalCreate): ProfessionalDetail {
  const { id, role, businessId, name, phone } = body;
  return {
    id,
    horseId,
    role,
    businessId: businessId ?? null,
    name: name ?? '',
    phone: phone ?? '',
  };
}

/** Like the server, a replayed create keeps the stored item. */
function addItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return dedupeById([...items, item]);
}

function updateItem<Item extends { id: string }>(items: Item[], id: string, fields: Partial<Item>) {
  return items.map((item) => (item.id === id ? { ...item, ...fields } : item));
}

function removeItem<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

function getChangedList(stable: Stable, { endpoint, args }: StableChange): Partial<Stable> {
  const { horses, careRecords, professionals } = stable;
  switch (endpoint) {
    case 'createHorse': {
      const { id } = args.horseCreate;
      const fields = toHorseFields(args.horseCreate);
      const horse: HorseDetail = { ...fields, id, rideCount: 0, distanceKm: 0 };
      return { horses: addItem(horses, horse) };
    }
    case 'updateHorse':
      return { horses: updateItem(horses, args.horseId, toHorseFields(args.horseUpdate)) };
    case 'deleteHorse':
      return { horses: removeItem(horses, args.horseId) };
    case 'createCareRecord': {
      const { horseId, careRecordCreate: body } = args;
      const record: CareRecordDetail = { ...toRecordFields(body), id: body.id, horseId };
      return { careRecords: addItem(careRecords, record) };
    }
    case 'updateCareRecord': {
      const fields = toRecordFields(args.careRecordUpdate);
      return { careRecords: updateItem(careRecords, args.recordId, fields) };
    }
    case 'deleteCareRecord':
      return { careRecords: removeItem(careRecords, args.recordId) };
    case 'linkProfessional': {
      const professional = toProfessional(args.horseId, args.professionalCreate);
      return { professionals: addItem(professionals, professional) };
    }
    case 'updateProfessional': {
      const { professionalId, professionalUpdate } = args;
      return { professionals: updateItem(professionals, professionalId, professionalUpdate) };
    }
    case 'unlinkProfessional':
      return { professionals: removeItem(professionals, args.professionalId) };
  }
}

/** The stable as the server will hold it after `changes`. Applying one twice is harmless. */
export function applyChanges(stored: Stable, changes: readonly StableChange[]): Stable {
  const stable = changes.reduce(
    (current, change) => ({ ...current, ...getChangedList(current, change) }),
    stored,
  );
  const horseIds = new Set(stable.horses.map(({ id }) => id));
  const hasHorse = ({ horseId }: { horseId: string }) => horseIds.has(horseId);
  return {
    ...stable,
    careRecords: stable.careRecords.filter(hasHorse),
    professionals: stable.professionals.filter(hasHorse),
  };
}

/** Undefined while there is neither a stored stable nor an unsent change. */
export function mergeStable(
  stored: Stable | undefined,
  operations: readonly Operation[],
): Stable | undefined {
  // A refused create or edit stays visible as a draft; an item that was not deleted reappears.
  const changes = operations
    .filter(isStableOperation)
    .filter(({ isDeletion, error }) => !(isDeletion && error));
  return changes.length > 0 ? applyChanges(stored ?? EMPTY_STABLE, changes) : stored;
}
