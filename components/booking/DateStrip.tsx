import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';
import { Text } from '@/components/ui/text';
import { SELECTED_SURFACE } from '@/components/ui/tone';
import { getWeekday } from '@/contract/rules/time';
import { cn } from '@/lib/cn';
import { formatShortDate, formatWeekday, joinDetails } from '@/lib/format';

const DAY_WIDTH = 52;
const DAY_GAP = 6;
const VISIBLE_PREVIOUS_DAYS = 2;

interface DateStripProps {
  days: { date: string; hasFreeSlot: boolean }[];
  selectedDate: string;
  onSelect(date: string): void;
}

/** A full day is grey and can still be opened, to see the alternatives. */
export function DateStrip({ days, selectedDate, onSelect }: DateStripProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const selectedIndex = days.findIndex((day) => day.date === selectedDate);

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedIndex - VISIBLE_PREVIOUS_DAYS) * (DAY_WIDTH + DAY_GAP),
    });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: DAY_GAP }}
    >
      {days.map(({ date, hasFreeSlot }) => {
        const isSelected = date === selectedDate;
        const unselectedTone = hasFreeSlot ? 'main' : 'muted';
        const tone = isSelected ? 'link' : unselectedTone;
        return (
          <Pressable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={joinDetails(formatShortDate(date), !hasFreeSlot && t('booking.noSlots'))}
            onPress={() => onSelect(date)}
            style={{ width: DAY_WIDTH }}
            className={cn(
              'items-center rounded-lg border py-1.5 active:opacity-70',
              hasFreeSlot ? 'border-outline bg-page' : 'border-divider',
              isSelected && SELECTED_SURFACE,
            )}
          >
            <Text variant="small" tone={tone} maxFontSizeMultiplier={1.4} className="font-semibold">
              {formatWeekday(getWeekday(date))}
            </Text>
            <Text
              variant="section"
              tone={tone}
              maxFontSizeMultiplier={1.4}
              className={cn(!hasFreeSlot && 'line-through')}
            >
              {Number(date.slice(8))}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
