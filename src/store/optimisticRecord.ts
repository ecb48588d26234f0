import type { Operation } from '../db/operations';
import type { Entries, Found } from '../db/storage';
import {
  decodeRecord,
  isOfOtherEdition,
  replacementOf,
  type StoredRecord,
} from '../db/storedRecord';
import { Observable } from '../utils/observable';

/** An operation that is shown and not yet saved. */
export interface Edit {
  key: string;
  /** What to write, given what the transaction found. */
  entriesFor(found: Found): Entries;
  confirm(): void;
  rollBack(): void;
}

/**
 * One key's confirmed value and its unsaved edits. `shown` is the edits replayed over the
 * confirmed value, so a failed write drops its own edit and no other.
 */
export class OptimisticRecord<T> {
  readonly shown: Observable<T>;
  private readonly unsaved = new Map<Edit, Operation<T>>();

  constructor(
    private confirmed: StoredRecord<T>,
    private readonly edition: string,
    private readonly onRead: (record: StoredRecord<unknown>) => void,
  ) {
    this.shown = new Observable(confirmed.value);
  }

  get isDamaged(): boolean {
    return this.confirmed.condition === 'damaged';
  }

  /** Takes up what is stored now. */
  take(found: Found): void {
    const { format, held } = this.confirmed;
    if (found[format.key] === held) return;
    const record = decodeRecord(format, found);
    // Another tab has moved it to a numbering in which our ids are other rules.
    this.confirmed = isOfOtherEdition(record, this.edition)
      ? { ...record, value: format.empty, condition: 'newer' }
      : record;
    this.replay();
    this.onRead(this.confirmed);
  }

  /** Shows the change at once. */
  edit(operation: Operation<T>): Edit {
    const { format } = this.confirmed;
    let written = this.confirmed;
    const edit: Edit = {
      key: format.key,
      entriesFor: found => {
        this.take(found);
        written = this.confirmed;
        const value = operation(written.value);
        if (value === written.value && written.condition === 'sound') return {};
        const entries = replacementOf(written, value, this.edition);
        const held = entries[format.key];
        written = { format, held, value, condition: 'sound' };
        return entries;
      },
      confirm: () => {
        this.confirmed = written;
        // A write may land after it was given up and rolled back.
        if (!this.unsaved.delete(edit)) this.replay();
      },
      rollBack: () => {
        this.unsaved.delete(edit);
        this.replay();
      },
    };
    this.unsaved.set(edit, operation);
    this.shown.set(operation(this.shown.get()));
    return edit;
  }

  private replay(): void {
    this.shown.set(
      [...this.unsaved.values()].reduce<T>(
        (value, operation) => operation(value),
        this.confirmed.value,
      ),
    );
  }
}
