import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

/** Wakes every long poll after any write. */
export class ChangeSignal {
  cursor: string = randomUUID();
  private readonly emitter = new EventEmitter().setMaxListeners(Infinity);

  notifyChange(): void {
    this.cursor = randomUUID();
    this.emitter.emit('change');
  }

  async waitForChange(seenCursor: string): Promise<void> {
    if (seenCursor === this.cursor) await once(this.emitter, 'change');
  }
}
