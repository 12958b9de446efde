import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { DayBoard } from '@/contract/routes/desk';
import { toLocalTime } from '@/contract/rules/time';
import { useNow } from '@/hooks/useNow';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import {
  getOffsetTop,
  listGridSteps,
  MIN_COLUMN_WIDTH,
  STEP_HEIGHT,
  TIME_AXIS_WIDTH,
} from './board-geometry';
import { type BoardInteractions, TherapistColumnSection } from './TherapistColumnSection';
import { TherapistHeaderButton } from './TherapistHeaderButton';

const VISIBLE_PAST_HEIGHT = 3 * STEP_HEIGHT;

function TimeGrid({ board }: { board: DayBoard }): ReactElement {
  return (
    <View aria-hidden>
      {listGridSteps(board).map((stepAt, index) => (
        <View key={index} className="flex-row" style={{ height: STEP_HEIGHT }}>
          <Text
            variant="small"
            maxFontSizeMultiplier={1.2}
            className="text-center"
            style={{ width: TIME_AXIS_WIDTH }}
          >
            {index % 2 === 0 ? toLocalTime(stepAt) : null}
          </Text>
          <View className="flex-1 border-t border-divider" />
        </View>
      ))}
    </View>
  );
}

/** A column per therapist. The names stay in view while the day scrolls, and the times while the columns do. */
export function DayBoardCard({
  board,
  ...interactions
}: { board: DayBoard } & BoardInteractions): ReactElement {
  const now = useNow();
  const refreshControl = useRefreshControl();
  const headerRef = useRef<ScrollView>(null);
  const bodyRef = useRef<ScrollView>(null);
  const hasScrolledToNow = useRef(false);
  const [boardWidth, setBoardWidth] = useState(0);

  const columnWidth = Math.max(MIN_COLUMN_WIDTH, (boardWidth - TIME_AXIS_WIDTH) / board.columns.length);
  const isNowOnBoard = new Date(board.startAt) <= now && now < new Date(board.endAt);
  const nowTop = getOffsetTop(board, now);

  function scrollToNowOnce(): void {
    if (hasScrolledToNow.current || !isNowOnBoard) return;
    hasScrolledToNow.current = true;
    bodyRef.current?.scrollTo({ y: Math.max(0, nowTop - VISIBLE_PAST_HEIGHT), animated: false });
  }

  return (
    <View className="flex-1 overflow-hidden rounded-2xl border border-outline bg-card">
      <View
        className="border-b border-outline"
        style={{ paddingLeft: TIME_AXIS_WIDTH }}
        onLayout={({ nativeEvent }) => setBoardWidth(nativeEvent.layout.width)}
      >
        <ScrollView ref={headerRef} horizontal scrollEnabled={false} showsHorizontalScrollIndicator={false}>
          {board.columns.map((column) => (
            <TherapistHeaderButton
              key={column.therapistId}
              column={column}
              date={board.date}
              width={columnWidth}
            />
          ))}
        </ScrollView>
      </View>
      <ScrollView
        ref={bodyRef}
        tabIndex={0}
        refreshControl={refreshControl}
        onContentSizeChange={scrollToNowOnce}
      >
        <TimeGrid board={board} />
        <View className="absolute inset-y-0 right-0" style={{ left: TIME_AXIS_WIDTH }}>
          <ScrollView
            horizontal
            bounces={false}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) =>
              headerRef.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false })
            }
          >
            {board.columns.map((column) => (
              <TherapistColumnSection
                key={column.therapistId}
                board={board}
                column={column}
                width={columnWidth}
                now={now}
                {...interactions}
              />
            ))}
          </ScrollView>
          {isNowOnBoard && (
            <View
              className="pointer-events-none absolute inset-x-0 h-0.5 bg-destructive"
              style={{ top: nowTop }}
            />
          )}
        </View>
      </ScrollView>
    </View>
  );
}
