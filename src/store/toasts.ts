import { Observable } from '../utils/observable';

export interface Toast {
  id: number;
  message: string;
  action?: { label: string; run(): void };
  /** A `brief` toast is not shown again once covered, and one that `waits` does not time out. */
  life?: 'brief' | 'waits';
}

/** One toast shows at a time. The answer to what the user has just done goes on top, and the others get their turn. */
export class Toasts {
  readonly current = new Observable<Toast | null>(null);
  private waiting: Toast[] = [];
  private lastId = 0;

  /** Returns the toast's id. */
  show(toast: Omit<Toast, 'id'>): number {
    const id = ++this.lastId;
    const others = this.waiting.filter(
      ({ life, message }) => life !== 'brief' && message !== toast.message,
    );
    this.publish([{ ...toast, id }, ...others]);
    return id;
  }

  fail(message: string): void {
    this.show({ message });
  }

  notify(message: string, action?: Toast['action']): number {
    return this.show({ message, action, life: action ? undefined : 'brief' });
  }

  /** For what the user did not ask for. It waits its turn, and twenty of a kind make one. */
  report(message: string): void {
    if (this.waiting.some(toast => toast.message === message)) return;
    this.publish([...this.waiting, { id: ++this.lastId, message }]);
  }

  isOpen(id: number): boolean {
    return this.waiting.some(toast => toast.id === id);
  }

  readonly dismiss = (id: number): void => {
    this.publish(this.waiting.filter(toast => toast.id !== id));
  };

  private publish(waiting: Toast[]): void {
    this.waiting = waiting;
    this.current.set(waiting[0] ?? null);
  }
}
