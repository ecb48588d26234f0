import type { Entries, Found, KeyValueStorage } from '../src/db/storage';

type Access = 'read' | 'write';
type Listener = (keys: string[]) => void;

interface Disk {
  values: Map<string, string>;
  lock: Promise<unknown>;
  listeners: Map<Listener, MemoryStorage>;
}

/** One tab's view of an in-memory store that can be told to fail or wait. */
export class MemoryStorage implements KeyValueStorage {
  /** Runs before every access; it may wait, or throw to fail the access. */
  intercept?: (access: Access, keys: string[]) => void | Promise<void>;
  private disk: Disk;
  private planned: Record<Access, (() => Promise<void>)[]> = {
    read: [],
    write: [],
  };

  constructor(entries: Entries = {}) {
    this.disk = {
      values: new Map(Object.entries(entries)),
      lock: Promise.resolve(),
      listeners: new Map(),
    };
  }

  get values() {
    return this.disk.values;
  }

  /** The `data` stored under a key. */
  dataOf(key: string) {
    const raw = this.values.get(key);
    return raw === undefined ? undefined : JSON.parse(raw).data;
  }

  /** Another tab on the same store. */
  openTab() {
    const tab = new MemoryStorage();
    tab.disk = this.disk;
    return tab;
  }

  /** What a new launch would find if the app were killed now. */
  afterKill() {
    return new MemoryStorage(Object.fromEntries(this.values));
  }

  failNextRead() {
    this.failNext('read');
  }

  failNextWrite() {
    this.failNext('write');
  }

  /** Holds the next read until the returned function is called. */
  delayNextRead() {
    return this.delayNext('read');
  }

  /** Holds the next write until the returned function is called. */
  delayNextWrite() {
    return this.delayNext('write');
  }

  async getMany(keys: string[]) {
    await this.before('read', keys);
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  update(keys: string[], change: (found: Found) => Entries) {
    const result = this.disk.lock.then(async () =>
      this.write(change(await this.getMany(keys))),
    );
    this.disk.lock = result.catch(() => {});
    return result;
  }

  onChange(listener: Listener) {
    this.disk.listeners.set(listener, this);
    return () => void this.disk.listeners.delete(listener);
  }

  private async write(entries: Entries) {
    const keys = Object.keys(entries);
    if (keys.length === 0) return;
    await this.before('write', keys);
    keys.forEach(key => this.values.set(key, entries[key]!));
    this.disk.listeners.forEach((tab, listener) => {
      if (tab !== this) listener(keys);
    });
  }

  private failNext(access: Access) {
    this.planned[access].push(() =>
      Promise.reject(new Error(`The ${access} failed`)),
    );
  }

  private delayNext(access: Access) {
    let release!: () => void;
    const released = new Promise<void>(resolve => (release = resolve));
    this.planned[access].push(() => released);
    return release;
  }

  private async before(access: Access, keys: string[]) {
    await this.planned[access].shift()?.();
    await this.intercept?.(access, keys);
  }
}
