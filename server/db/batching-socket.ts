import { Socket } from 'node:net';

/** pg corks its socket around each statement. Uncorking a tick later sends pipelined statements in one system call. */
export class BatchingSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}
