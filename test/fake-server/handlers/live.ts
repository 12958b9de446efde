import { TOPICS } from '@/contract/topics';
import type { Handlers } from '../handler';

export const liveHandlers: Handlers = {
  async waitForChanges({ changeSignal, input }) {
    if (!input.cursor) return { topics: [], cursor: changeSignal.cursor };
    await changeSignal.waitForChange(input.cursor);
    return { topics: [...TOPICS], cursor: changeSignal.cursor };
  },
};
