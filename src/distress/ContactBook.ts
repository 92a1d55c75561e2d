import { toApiError } from '../api/errors';
import type { ApiError } from '../api/errors';
import type { EmergencyContactItem, PageEmergencyContactItem } from '../api/generated/endpoints';
import type { Operation } from '../outbox/operations';
import type { Runtime } from '../runtime';
import { getAccountDirectory } from '../utils/accountPaths';
import { readJsonFile } from '../utils/jsonFiles';
import { Observable } from '../utils/Observable';

export type Contact = EmergencyContactItem;

export interface ContactBookState {
  contacts: Contact[];
  /** False on a new phone, until the server's list has been read. */
  isKnown: boolean;
  /** Why the last `synchronize` failed. */
  error: ApiError | null;
}

const EMPTY_STATE: ContactBookState = { contacts: [], isKnown: false, error: null };
/** In order, so that a deletion makes room before the addition that follows it. */
const QUEUE_KEY = 'emergencyContacts';

function getContactsPath(accountId: string): string {
  return `${getAccountDirectory(accountId)}/emergencyContacts.v1.json`;
}

function upsertContact(contacts: Contact[], contact: Contact): Contact[] {
  return contacts.some(({ id }) => id === contact.id)
    ? contacts.map((other) => (other.id === contact.id ? contact : other))
    : [...contacts, contact];
}

function applyOperations(contacts: Contact[], operations: readonly Operation[]): Contact[] {
  return operations.reduce((result, operation) => {
    const id = operation.entityId;
    if (operation.endpoint === 'deleteEmergencyContact') {
      return result.filter((contact) => contact.id !== id);
    }
    if (operation.endpoint !== 'saveEmergencyContact') return result;
    const input = (operation as Operation<'saveEmergencyContact'>).args.emergencyContactInput;
    return upsertContact(result, { ...input, id, email: input.email ?? null });
  }, contacts);
}

/**
 * The account's emergency contacts, with unsent changes applied. They are in memory and in their
 * own file, because the response cache evicts entries and a distress call cannot await a read.
 */
export class ContactBook extends Observable<ContactBookState> {
  private accountId: string | null = null;
  private revision = 0;

  constructor(private readonly runtime: Runtime) {
    super(EMPTY_STATE);
  }

  /** Call it after the outbox has switched. */
  async switchAccount(accountId: string | null): Promise<void> {
    if (accountId === this.accountId) return;
    const { device, outbox } = this.runtime;
    this.accountId = accountId;
    this.revision += 1;
    this.setState(EMPTY_STATE);
    if (!accountId) return;
    const stored = await readJsonFile<Contact[]>(device.files, getContactsPath(accountId));
    if (accountId !== this.accountId) return;
    const contacts = applyOperations(stored ?? [], outbox.getOperations());
    this.setState({ contacts, isKnown: stored !== null, error: null });
  }

  /** Bypasses the response cache, whose copy may be older than this one. Never rejects. */
  readonly synchronize = async (): Promise<void> => {
    const { http, outbox } = this.runtime;
    const revision = ++this.revision;
    // Read before the request: one that is sent meanwhile may be missing from the response.
    const operations = outbox.getOperations();
    try {
      const { items } = await http.send<PageEmergencyContactItem>({ url: '/emergency-contacts' });
      if (revision === this.revision) await this.storeContacts(applyOperations(items, operations));
    } catch (cause) {
      if (revision === this.revision) this.setState({ ...this.state, error: toApiError(cause) });
    }
  };

  async saveContact(contact: Contact): Promise<void> {
    const { outbox } = this.runtime;
    const { id, ...emergencyContactInput } = contact;
    await outbox.enqueue(
      {
        endpoint: 'saveEmergencyContact',
        args: { contactId: id, emergencyContactInput },
        entityId: id,
        title: contact.name,
        queueKey: QUEUE_KEY,
      },
      outbox.getOperations().find(({ entityId }) => entityId === id)?.id,
    );
    await this.storeContacts(upsertContact(this.state.contacts, contact));
  }

  async deleteContact({ id, name }: Contact): Promise<void> {
    await this.runtime.outbox.enqueue({
      endpoint: 'deleteEmergencyContact',
      args: { contactId: id },
      entityId: id,
      title: name,
      queueKey: QUEUE_KEY,
      isDeletion: true,
    });
    await this.storeContacts(this.state.contacts.filter((contact) => contact.id !== id));
  }

  private async storeContacts(contacts: Contact[]): Promise<void> {
    if (!this.accountId) return;
    this.revision += 1;
    this.setState({ contacts, isKnown: true, error: null });
    const path = getContactsPath(this.accountId);
    await this.runtime.device.files.writeText(path, JSON.stringify(contacts));
  }
}
