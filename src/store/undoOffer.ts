import { storeWording } from '../utils/wording/store';
import type { Toast, Toasts } from './toasts';

/** One toast with 撤销. What is added while it is open joins it and starts its time anew. */
export class UndoOffer<Item> {
  private items: Item[] = [];
  private toastId = 0;

  constructor(
    private readonly toasts: Toasts,
    private readonly describe: (
      items: Item[],
    ) => Pick<Toast, 'message' | 'life'>,
    private readonly undo: (items: Item[]) => void,
  ) {}

  add(items: Item[]): void {
    if (items.length > 0) this.offer([...this.open(), ...items]);
  }

  withdraw(isOutdated: (item: Item) => boolean): void {
    const open = this.open();
    if (open.some(isOutdated))
      this.offer(open.filter(item => !isOutdated(item)));
  }

  private open(): Item[] {
    return this.toasts.isOpen(this.toastId) ? this.items : [];
  }

  private offer(items: Item[]): void {
    this.toasts.dismiss(this.toastId);
    this.items = items;
    if (items.length === 0) return;
    const action = { label: storeWording.undo, run: () => this.accept() };
    this.toastId = this.toasts.show({ ...this.describe(items), action });
  }

  private accept(): void {
    const items = this.open();
    this.offer([]);
    if (items.length > 0) this.undo(items);
  }
}
