import type { Operation } from '../db/operations';
import type { KeyValueStorage } from '../db/storage';
import {
  decodeRecord,
  replacementOf,
  type RecordFormat,
  type StoredRecord,
} from '../db/storedRecord';
import { Observable } from './observable';

/**
 * One key's confirmed value and its queue of operations. `shown` is the queue replayed over the
 * confirmed value, so a failed write drops its own operation and no other.
 */
export class OptimisticRecord<T> {
  readonly shown: Observable<T>;
  private confirmed: StoredRecord<T>;
  private readonly queue: Operation<T>[] = [];
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly format: RecordFormat<T>,
    private readonly onUnsound: (condition: 'damaged' | 'newer') => void,
  ) {
    this.confirmed = decodeRecord(format);
    this.shown = new Observable(format.empty);
  }

  get key(): string {
    return this.format.key;
  }

  get stored(): StoredRecord<T> {
    return this.confirmed;
  }

  /** Shows the change at once. Resolves to whether it was saved; if not, it has been rolled back. */
  update(operation: Operation<T>): Promise<boolean> {
    this.queue.push(operation);
    const saved = this.inTurn(async () => {
      try {
        await this.storage.exclusively(() => this.write(operation));
        this.queue.shift();
        return true;
      } catch {
        this.queue.shift();
        this.replay();
        return false;
      }
    });
    this.shown.set(operation(this.shown.get()));
    return saved;
  }

  /** Takes up what is stored now. Rejects when it cannot be read. */
  refresh(): Promise<void> {
    return this.inTurn(() => this.read());
  }

  /** Backs a damaged value up and saves its valid part. If that fails, the next write does it. */
  async repair(): Promise<void> {
    if (this.confirmed.condition === 'damaged') {
      await this.update(value => value);
    }
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => {});
    return result;
  }

  private async read(): Promise<void> {
    const raw = (await this.storage.getMany([this.key]))[this.key] ?? null;
    if (raw === this.confirmed.raw) return;
    this.confirmed = decodeRecord(this.format, raw);
    this.replay();
    const { condition } = this.confirmed;
    if (condition !== 'sound') this.onUnsound(condition);
  }

  private async write(operation: Operation<T>): Promise<void> {
    await this.read();
    const value = operation(this.confirmed.value);
    const isUnchanged = value === this.confirmed.value;
    if (isUnchanged && this.confirmed.condition === 'sound') return;
    const entries = replacementOf(this.confirmed, value);
    await this.storage.setMany(entries);
    const raw = entries[this.key] ?? null;
    this.confirmed = { format: this.format, raw, value, condition: 'sound' };
  }

  private replay(): void {
    this.shown.set(
      this.queue.reduce<T>(
        (value, operation) => operation(value),
        this.confirmed.value,
      ),
    );
  }
}
