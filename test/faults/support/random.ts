import { hash } from 'node:crypto';

/** A repeatable sequence of choices for `seed`. */
export function createRandom(seed: string) {
  let drawCount = 0;

  /** An integer from `min` to `max`, both included. */
  function nextInteger(min: number, max: number) {
    drawCount += 1;
    return min + (hash('sha256', `${seed}:${drawCount}`, 'buffer').readUInt32BE() % (max - min + 1));
  }

  return { nextInteger, pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)] };
}

export type Random = ReturnType<typeof createRandom>;
