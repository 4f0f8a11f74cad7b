import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

interface Options<Item> {
  size: number;
  /** Real time to wait for company before a batch that is not full. */
  lingerMs?: number;
  work(items: Item[]): Promise<unknown>;
  /** The items are not tried again unless they are added again. */
  onError(error: unknown, items: Item[]): void;
}

/**
 * Works through a set of items one batch at a time, so that an older database read can never
 * overtake a newer one, and lets frames flow between batches.
 */
export class BatchQueue<Item> {
  private readonly waiting = new Set<Item>();
  private running: Promise<void> | undefined;

  constructor(private readonly options: Options<Item>) {}

  add(item: Item) {
    this.waiting.add(item);
    this.running ??= this.run();
  }

  /** Resolves when these, and all others, are done. */
  addAll(items: Iterable<Item>) {
    for (const item of items) this.add(item);
    return this.idle();
  }

  async idle() {
    await this.running;
  }

  private async run() {
    const { size, lingerMs, work, onError } = this.options;
    while (this.waiting.size > 0) {
      await (lingerMs && this.waiting.size < size ? sleep(lingerMs) : nextTurn());
      const items: Item[] = [];
      for (const item of this.waiting) {
        this.waiting.delete(item);
        if (items.push(item) === size) break;
      }
      await work(items).catch((error: unknown) => onError(error, items));
    }
    this.running = undefined;
  }
}
