import { createContext, type ReactElement, useContext, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Calendar as MonthGrid, type DateData } from 'react-native-calendars';
import { formatDate } from '@/contract/rules/time';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useNow';
import { cn } from '@/lib/cn';
import { formatWeekday } from '@/lib/format';
import { Chip } from './chip';
import { MonthStepper } from './month-stepper';
import { Text } from './text';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const SELECTABLE_YEAR_COUNT = 90;
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const GRID_STYLE = { paddingLeft: 0, paddingRight: 0 };

interface CalendarProps {
  /** The selected date, or the first of a range. */
  startDate: string | null;
  endDate?: string | null;
  minDate?: string;
  maxDate?: string;
  onDatePress(date: string): void;
}

// The library memoises its days, so they read the selection from context instead of props.
const SelectionContext = createContext<(CalendarProps & { today: string }) | null>(null);

function CalendarDay({ date: day }: { date?: DateData }): ReactElement | null {
  const selection = useContext(SelectionContext);
  if (!selection || !day) return null;

  const { startDate, endDate, minDate, maxDate, today, onDatePress } = selection;
  const date = day.dateString;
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
        {day.day}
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
      <SelectionContext value={{ ...props, today }}>
        <MonthGrid
          key={month}
          initialDate={`${month}-01`}
          firstDay={1}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          theme={GRID_THEME}
          style={GRID_STYLE}
        />
      </SelectionContext>
    </View>
  );
}
