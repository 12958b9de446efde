import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { formatDate, getMonthBounds, getWeekday, listDates } from '@/contract/rules/time';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useNow';
import { cn } from '@/lib/cn';
import { formatWeekday } from '@/lib/format';
import { Chip } from './chip';
import { MonthStepper } from './month-stepper';
import { Text } from './text';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const SELECTABLE_YEAR_COUNT = 90;

interface CalendarProps {
  /** The selected date, or the first of a range. */
  startDate: string | null;
  endDate?: string | null;
  minDate?: string;
  maxDate?: string;
  onDatePress(date: string): void;
}

/** The weeks of `month` from Monday to Sunday, with undefined for a day of another month. */
function listWeeks(month: string): (string | undefined)[][] {
  const { firstDate, lastDate } = getMonthBounds(month);
  const dates = listDates(firstDate, lastDate);
  const firstColumn = WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(firstDate));
  const weekCount = Math.ceil((firstColumn + dates.length) / 7);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    WEEKDAYS_FROM_MONDAY.map((_weekday, column) => dates[weekIndex * 7 + column - firstColumn]),
  );
}

function CalendarDay(props: CalendarProps & { date: string; today: string }): ReactElement {
  const { date, startDate, endDate, minDate, maxDate, today, onDatePress } = props;
  const isEndpoint = date === startDate || date === endDate;
  const isInRange = Boolean(startDate && endDate && startDate < date && date < endDate);
  const isDisabled = Boolean((minDate && date < minDate) || (maxDate && date > maxDate));
  return (
    <Pressable
      role="checkbox"
      aria-label={formatDate(date)}
      aria-checked={isEndpoint || isInRange}
      disabled={isDisabled}
      onPress={() => onDatePress(date)}
      className={cn(
        'h-11 w-full items-center justify-center rounded-lg active:opacity-70',
        isInRange && 'bg-link-deep/60',
        isEndpoint && 'bg-primary',
        isDisabled && 'opacity-30',
      )}
    >
      <Text
        variant={isEndpoint || date === today ? 'strong' : 'body'}
        tone={date === today && !isEndpoint ? 'link' : 'main'}
        maxFontSizeMultiplier={1.4}
      >
        {Number(date.slice(8))}
      </Text>
    </Pressable>
  );
}

function WeekdayHeader(): ReactElement {
  return (
    <View className="flex-row py-2">
      {WEEKDAYS_FROM_MONDAY.map((weekday) => (
        <Text key={weekday} variant="small" className="flex-1 text-center" maxFontSizeMultiplier={1.4}>
          {formatWeekday(weekday)}
        </Text>
      ))}
    </View>
  );
}

/** A month to pick a date or a range from. Without `minDate`, its title opens a list of years. */
export function Calendar(props: CalendarProps): ReactElement {
  const { startDate, minDate, maxDate } = props;
  const today = useToday();
  const [month, setMonth] = useState((startDate ?? today).slice(0, 7));
  const yearList = useDisclosure();
  const latestYear = maxDate ? Number(maxDate.slice(0, 4)) : Number(today.slice(0, 4)) + 2;

  function selectYear(year: string): void {
    setMonth(year + month.slice(4));
    yearList.close();
  }

  if (yearList.isOpen) {
    const years = Array.from({ length: SELECTABLE_YEAR_COUNT }, (_, index) => String(latestYear - index));
    return (
      <View className="flex-row flex-wrap gap-2">
        {years.map((year) => (
          <Chip
            key={year}
            label={year}
            isSelected={month.startsWith(year)}
            onPress={() => selectYear(year)}
            className="grow basis-1/6 px-0"
          />
        ))}
      </View>
    );
  }
  return (
    <View>
      <MonthStepper
        month={month}
        onChange={setMonth}
        minMonth={minDate?.slice(0, 7)}
        maxMonth={maxDate?.slice(0, 7)}
        onTitlePress={minDate ? undefined : yearList.open}
      />
      <WeekdayHeader />
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} className="my-px flex-row">
          {week.map((date, column) => (
            <View key={column} className="flex-1">
              {date ? <CalendarDay {...props} date={date} today={today} /> : null}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
