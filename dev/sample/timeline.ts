import { addDays, addMinutes, type Instant, toEpochMs, toInstant } from '@/contract/rules/time';
import type { SampleChain } from './chain';

type Action = () => Promise<unknown>;

/** Runs actions in the order of their times, with the API's clock at each. An action can schedule later ones. */
export class Timeline {
  private readonly steps: { epochMs: number; action: Action }[] = [];

  constructor(private readonly chain: SampleChain) {}

  /** An action after the chain's `now` has not happened yet, and is dropped. */
  scheduleAt(instant: Instant, action: Action): void {
    const epochMs = toEpochMs(instant);
    if (epochMs > this.chain.now.getTime()) return;
    this.steps.push({ epochMs, action });
    this.steps.sort((first, second) => first.epochMs - second.epochMs);
  }

  scheduleDaysAgo(dayCount: number, time: string, action: Action): void {
    this.scheduleAt(toInstant(addDays(this.chain.today, -dayCount), time), action);
  }

  scheduleMinutesAgo(minuteCount: number, action: Action): void {
    this.scheduleAt(addMinutes(this.chain.now, -minuteCount), action);
  }

  async runSteps(): Promise<void> {
    for (let step = this.steps.shift(); step; step = this.steps.shift()) {
      this.chain.api.setTime(step.epochMs);
      await step.action();
    }
    this.chain.api.setTime(this.chain.now);
  }
}
