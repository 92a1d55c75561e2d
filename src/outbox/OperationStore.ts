import type { FileStore } from '../services/files';
import { getAccountDirectory } from '../utils/accountPaths';
import { readJsonFiles } from '../utils/jsonFiles';
import { SerialQueue } from '../utils/SerialQueue';
import type { Operation } from './operations';

/** One file per operation, so that no size limit applies and one bad file affects no other. */
export class OperationStore {
  private readonly directory: string;
  /** A write that finished after a later removal would restore its operation. */
  private readonly changes = new SerialQueue();

  constructor(
    private readonly files: FileStore,
    accountId: string,
  ) {
    this.directory = `${getAccountDirectory(accountId)}/outbox`;
  }

  async readAll(): Promise<Operation[]> {
    const operations = await readJsonFiles<Operation>(this.files, this.directory);
    return operations.sort((first, second) => first.sequence - second.sequence);
  }

  write(operation: Operation): Promise<void> {
    return this.changes.runTask(() =>
      this.files.writeText(this.getPath(operation.id), JSON.stringify(operation)),
    );
  }

  remove(operationId: string): Promise<void> {
    return this.changes.runTask(() => this.files.remove(this.getPath(operationId)));
  }

  private getPath(operationId: string): string {
    return `${this.directory}/${operationId}.json`;
  }
}
