import type {
  CareRecordDetail,
  CareRecordUpdate,
  HorseDetail,
  HorseUpdate,
  ProfessionalCreate,
  ProfessionalDetail,
  ProfessionalUpdate,
} from '../../api/generated/endpoints';
import { i18n } from '../../i18n';
import type { OperationRequest } from '../../outbox/operations';
import type { Outbox } from '../../outbox/Outbox';
import { joinDetails } from '../../utils/format';
import { isStableOperation } from './changes';
import type { StableChange } from './changes';
import { getCareLabel } from './labels';

type Horse = Pick<HorseDetail, 'id' | 'name'>;

interface Save {
  request: Omit<OperationRequest, 'endpoint' | 'args'>;
  create: StableChange;
  update: StableChange;
  isNew: boolean;
}

/**
 * An edit replaces the entity's refused write. It follows a queued one instead, because the server
 * may already hold that one and would ignore a changed replay.
 */
async function enqueueSave(outbox: Outbox, { request, create, update, isNew }: Save) {
  const [first, ...later] = outbox.getOperations().filter((o) => o.entityId === request.entityId);
  const refused = first?.error ? first : undefined;
  const change = isNew || refused?.endpoint === create.endpoint ? create : update;
  if (refused) await outbox.discard(...later.map(({ id }) => id));
  await outbox.enqueue({ ...request, ...change }, refused?.id);
}

export function saveHorse(outbox: Outbox, id: string, body: HorseUpdate, { isNew = false } = {}) {
  return enqueueSave(outbox, {
    request: { entityId: id, title: body.name, mediaUrls: body.photoUrl ? [body.photoUrl] : [] },
    create: { endpoint: 'createHorse', args: { horseCreate: { ...body, id } } },
    update: { endpoint: 'updateHorse', args: { horseId: id, horseUpdate: body } },
    isNew,
  });
}

function enqueueDeletion(outbox: Outbox, change: StableChange, entityId: string, name: string) {
  const title = i18n.t('stable.deletion', { name });
  return outbox.enqueue({ ...change, entityId, title, isDeletion: true });
}

export async function deleteHorse(outbox: Outbox, { id, name }: Horse): Promise<void> {
  // Its unsent records and professionals would be refused. Its unsent rides are still saved.
  const dependentIds = outbox
    .getOperations()
    .filter((operation) => isStableOperation(operation) && operation.dependsOn?.includes(id))
    .map((operation) => operation.id);
  await outbox.discard(...dependentIds);
  await enqueueDeletion(outbox, { endpoint: 'deleteHorse', args: { horseId: id } }, id, name);
}

/** One horse's writes reach the server in the order of entry, which decides between equal dates. */
function describeDependentWrite(horse: Horse, entityId: string, label: string) {
  const title = joinDetails(label, horse.name);
  return { entityId, title, dependsOn: [horse.id], queueKey: horse.id };
}

export function saveCareRecord(
  outbox: Outbox,
  horse: Horse,
  recordId: string,
  body: Required<CareRecordUpdate>,
  { isNew = false } = {},
) {
  const horseId = horse.id;
  const careRecordCreate = { ...body, id: recordId };
  return enqueueSave(outbox, {
    request: describeDependentWrite(horse, recordId, getCareLabel(body)),
    create: { endpoint: 'createCareRecord', args: { horseId, careRecordCreate } },
    update: { endpoint: 'updateCareRecord', args: { horseId, recordId, careRecordUpdate: body } },
    isNew,
  });
}

export function deleteCareRecord(outbox: Outbox, record: CareRecordDetail) {
  const args = { horseId: record.horseId, recordId: record.id };
  const label = getCareLabel(record);
  return enqueueDeletion(outbox, { endpoint: 'deleteCareRecord', args }, record.id, label);
}

export function saveProfessional(
  outbox: Outbox,
  horse: Horse,
  professionalCreate: ProfessionalCreate & ProfessionalUpdate,
  { isNew = false } = {},
) {
  const { id, name, phone, role } = professionalCreate;
  const horseId = horse.id;
  const updateArgs = { horseId, professionalId: id, professionalUpdate: { name, phone, role } };
  return enqueueSave(outbox, {
    request: describeDependentWrite(horse, id, name),
    create: { endpoint: 'linkProfessional', args: { horseId, professionalCreate } },
    update: { endpoint: 'updateProfessional', args: updateArgs },
    isNew,
  });
}

export function unlinkProfessional(outbox: Outbox, { id, horseId, name }: ProfessionalDetail) {
  const args = { horseId, professionalId: id };
  return enqueueDeletion(outbox, { endpoint: 'unlinkProfessional', args }, id, name);
}
