import { SLOT_STEP_MINUTES, toEpochMinute } from '@/contract/rules/slots';
import { addMinutes, type Instant } from '@/contract/rules/time';

/** One step of the slot grid, tall enough to tap. */
export const STEP_HEIGHT = 52;
export const TIME_AXIS_WIDTH = 48;
export const MIN_COLUMN_WIDTH = 124;

interface TimeRange {
  startAt: Instant;
  endAt: Instant;
}

export function getRangeHeight({ startAt, endAt }: TimeRange): number {
  return ((toEpochMinute(endAt) - toEpochMinute(startAt)) / SLOT_STEP_MINUTES) * STEP_HEIGHT;
}

export function getOffsetTop(board: TimeRange, instant: Instant): number {
  return getRangeHeight({ startAt: board.startAt, endAt: instant });
}

export function getRangeStyle(board: TimeRange, range: TimeRange): { top: number; height: number } {
  return { top: getOffsetTop(board, range.startAt), height: getRangeHeight(range) };
}

export function listGridSteps(board: TimeRange): Date[] {
  const stepCount = Math.ceil(getRangeHeight(board) / STEP_HEIGHT);
  return Array.from({ length: stepCount }, (_, index) =>
    addMinutes(board.startAt, index * SLOT_STEP_MINUTES),
  );
}
