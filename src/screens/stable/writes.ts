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
import { enqueueSave } from '../../outbox/enqueueSave';
import type { Outbox } from '../../outbox/Outbox';
import { joinDetails } from '../../utils/format';
import { isStableOperation } from './changes';
import type { StableChange } from './changes';
import { getCareLabel } from './labels';

type Horse = Pick<HorseDetail, 'id' | 'name'>;

export function saveHorse(outbox: Outbox, id: string, body: HorseUpdate, { isNew = false } = {}) {
  const request = {
    entityId: id,
    title: body.name,
    mediaUrls: body.photoUrl ? [body.photoUrl] : [],
  };
  return enqueueSave(outbox, {
    creation: { ...request, endpoint: 'createHorse', args: { horseCreate: { ...body, id } } },
    update: { ...request, endpoint: 'updateHorse', args: { horseId: id, horseUpdate: body } },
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
function buildDependentRequest(horse: Horse, entityId: string, label: string) {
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
  const request = buildDependentRequest(horse, recordId, getCareLabel(body));
  return enqueueSave(outbox, {
    creation: { ...request, endpoint: 'createCareRecord', args: { horseId, careRecordCreate } },
    update: {
      ...request,
      endpoint: 'updateCareRecord',
      args: { horseId, recordId, careRecordUpdate: body },
    },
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
  const request = buildDependentRequest(horse, id, name);
  return enqueueSave(outbox, {
    creation: { ...request, endpoint: 'linkProfessional', args: { horseId, professionalCreate } },
    update: { ...request, endpoint: 'updateProfessional', args: updateArgs },
    isNew,
  });
}

export function unlinkProfessional(outbox: Outbox, { id, horseId, name }: ProfessionalDetail) {
  const args = { horseId, professionalId: id };
  return enqueueDeletion(outbox, { endpoint: 'unlinkProfessional', args }, id, name);
}
