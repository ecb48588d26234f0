import { Observable } from './observable';

export interface Toast {
  id: number;
  message: string;
  action?: { label: string; run(): void };
}

/** One toast shows at a time. Failures go first and each gets its turn; a notice gives way to the next. */
export class Toasts {
  readonly current = new Observable<Toast | null>(null);
  private failures: Toast[] = [];
  private notice: Toast | null = null;
  private lastId = 0;

  fail(message: string): void {
    // A repeat takes the earlier one's place, so twenty failed writes make one toast.
    const toast = { id: ++this.lastId, message };
    const earlier = this.failures.findIndex(other => other.message === message);
    this.failures[earlier < 0 ? this.failures.length : earlier] = toast;
    // An offer to undo is still worth showing afterwards; a confirmation is not.
    if (!this.notice?.action) this.notice = null;
    this.publish();
  }

  /** Returns the toast's id. */
  notify(message: string, action?: Toast['action']): number {
    const id = ++this.lastId;
    this.notice = { id, message, action };
    this.publish();
    return id;
  }

  readonly dismiss = (id: number): void => {
    this.failures = this.failures.filter(toast => toast.id !== id);
    if (this.notice?.id === id) this.notice = null;
    this.publish();
  };

  private publish(): void {
    this.current.set(this.failures[0] ?? this.notice);
  }
}
