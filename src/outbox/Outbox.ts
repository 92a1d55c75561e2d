import { v4 as createUuid } from 'uuid';

import type { MutationName } from '../api/endpointTypes';
import { isTransient, toApiError } from '../api/errors';
import type { ApiError } from '../api/errors';
import type { Unsubscribe } from '../services/common';
import type { FileStore } from '../services/files';
import { isWaitingFor } from './operations';
import type { Operation, OperationRequest } from './operations';
import { OperationStore } from './OperationStore';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

export interface SendControls {
  /** False once the operation was discarded or its account signed out. */
  isQueued(): boolean;
  saveUploadedUrls(uploadedUrls: Operation['uploadedUrls']): Promise<void>;
  reportProgress(ratio: number): void;
}

export type OperationSender = (operation: Operation, controls: SendControls) => Promise<void>;

interface Backoff {
  failureCount: number;
  timer: ReturnType<typeof setTimeout> | null;
}

/** The durable queue of one account's writes. Independent operations are sent concurrently. */
export class Outbox {
  private store: OperationStore | null = null;
  private accountId: string | null = null;
  private operations: readonly Operation[] = [];
  private lastSequence = 0;
  private isSendingEnabled = false;
  private allowedEndpoints?: readonly MutationName[];
  private readonly busyEntityIds = new Set<string>();
  private readonly backoffs = new Map<string, Backoff>();
  private readonly progressRatios = new Map<string, number>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly files: FileStore,
    private readonly sendOperation: OperationSender,
  ) {}

  readonly getOperations = (): readonly Operation[] => this.operations;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** The uploaded share of an operation's media, or null while none is uploading. */
  getProgress(operationId: string): number | null {
    return this.progressRatios.get(operationId) ?? null;
  }

  async switchAccount(accountId: string | null): Promise<void> {
    // Without a store, the account's earlier read failed.
    if (accountId === this.accountId && this.store) return;
    this.accountId = accountId;
    this.store = null;
    this.clearBackoffs();
    this.setOperations([]);
    if (!accountId) return;
    const store = new OperationStore(this.files, accountId);
    const operations = await store.readAll();
    if (accountId !== this.accountId) return;
    this.store = store;
    this.lastSequence = operations.at(-1)?.sequence ?? 0;
    this.setOperations(operations);
  }

  /**
   * Enabling also ends every backoff, because the cause of the failures may be gone.
   * With `allowedEndpoints`, the operations of other endpoints are held.
   */
  setSendingEnabled(isEnabled: boolean, allowedEndpoints?: readonly MutationName[]): void {
    this.isSendingEnabled = isEnabled;
    this.allowedEndpoints = allowedEndpoints;
    this.clearBackoffs();
    this.sendReadyOperations();
  }

  /** Resolves once the operation is on disk. `replacedId` is a failed operation that it edits. */
  async enqueue<Name extends MutationName>(
    request: OperationRequest<Name>,
    replacedId?: string,
  ): Promise<void> {
    const { store } = this;
    if (!store) throw new Error(`Outbox.enqueue(${request.endpoint}) requires an account`);
    const replaced = this.findOperation(replacedId);
    const operation: Operation = {
      ...request,
      formatVersion: 1,
      id: replaced?.id ?? createUuid(),
      sequence: replaced?.sequence ?? ++this.lastSequence,
      createdAt: replaced?.createdAt ?? new Date().toISOString(),
      uploadedUrls: replaced?.uploadedUrls ?? {},
      error: null,
    };
    // If the replaced operation gets its answer during the write, that changes the same file again.
    let storedVersion: Operation | undefined;
    do {
      storedVersion = this.findOperation(operation.id);
      await store.write(operation);
      if (store !== this.store) return;
    } while (this.findOperation(operation.id) !== storedVersion);
    const others = this.operations.filter(({ id }) => id !== operation.id);
    this.setOperations([...others, operation].sort((a, b) => a.sequence - b.sequence));
    if (request.isDeletion) {
      const superseded = others.filter(({ entityId }) => entityId === request.entityId);
      await this.discard(...superseded.map(({ id }) => id));
    }
  }

  async retry(operationId: string): Promise<void> {
    this.clearBackoffs();
    await this.update(operationId, { error: null });
  }

  async discard(...operationIds: string[]): Promise<void> {
    const removals = operationIds.map((id) => this.store?.remove(id));
    // Before the files are gone, so that no operation is sent or stored again meanwhile.
    this.setOperations(this.operations.filter(({ id }) => !operationIds.includes(id)));
    await Promise.all(removals);
  }

  private findOperation(operationId: string | undefined): Operation | undefined {
    return this.operations.find(({ id }) => id === operationId);
  }

  private async update(operationId: string, changes: Partial<Operation>): Promise<void> {
    const current = this.findOperation(operationId);
    if (!current) return;
    const updated = { ...current, ...changes };
    this.setOperations(this.operations.map((other) => (other === current ? updated : other)));
    // A full disk must not stop sending. The stored copy stays valid: a restart repeats the step.
    await this.store?.write(updated).catch(() => undefined);
  }

  private setOperations(operations: readonly Operation[]): void {
    this.operations = operations;
    this.notifyListeners();
    this.sendReadyOperations();
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }

  private sendReadyOperations(): void {
    if (!this.isSendingEnabled) return;
    for (const operation of this.operations) {
      const isHeld =
        operation.error !== null ||
        this.allowedEndpoints?.includes(operation.endpoint) === false ||
        this.busyEntityIds.has(operation.entityId) ||
        this.backoffs.get(operation.id)?.timer ||
        this.operations.some(
          (other) => other.sequence < operation.sequence && isWaitingFor(operation, other),
        );
      if (!isHeld) void this.attemptSending(operation);
    }
  }

  private async attemptSending(operation: Operation): Promise<void> {
    const { id, entityId } = operation;
    const isQueued = () => this.findOperation(id) !== undefined;
    this.busyEntityIds.add(entityId);
    try {
      await this.sendOperation(operation, {
        isQueued,
        saveUploadedUrls: (uploadedUrls) => this.update(id, { uploadedUrls }),
        reportProgress: (ratio) => {
          this.progressRatios.set(id, ratio);
          this.notifyListeners();
        },
      });
      // An edit that replaced the operation meanwhile has other arguments and is still unsent.
      if (this.findOperation(id)?.args === operation.args) await this.discard(id);
    } catch (cause) {
      const error = toApiError(cause);
      if (isQueued() && isTransient(error)) this.scheduleRetry(id, error);
      else if (this.findOperation(id)?.args === operation.args) await this.update(id, { error });
    } finally {
      this.busyEntityIds.delete(entityId);
      this.progressRatios.delete(id);
      this.notifyListeners();
      this.sendReadyOperations();
    }
  }

  private scheduleRetry(operationId: string, { retryAfterS }: ApiError): void {
    const failureCount = this.backoffs.get(operationId)?.failureCount ?? 0;
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    const backoff: Backoff = {
      failureCount: failureCount + 1,
      timer: setTimeout(
        () => {
          backoff.timer = null;
          this.sendReadyOperations();
        },
        Math.max(backoffMs, (retryAfterS ?? 0) * 1000),
      ),
    };
    this.backoffs.set(operationId, backoff);
  }

  private clearBackoffs(): void {
    this.backoffs.forEach(({ timer }) => timer && clearTimeout(timer));
    this.backoffs.clear();
  }
}
