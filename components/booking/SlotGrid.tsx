import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { toLocalTime } from '@/contract/rules/time';
import { DAY_PARTS, getDayPart } from '@/lib/day-part';

interface SlotGridProps {
  slots: { startAt: string }[];
  selectedStartAt: string | undefined;
  onSelect(startAt: string): void;
}

export function SlotGrid({ slots, selectedStartAt, onSelect }: SlotGridProps): ReactElement[] {
  const { t } = useTranslation();
  return DAY_PARTS.filter((dayPart) => slots.some((slot) => getDayPart(slot.startAt) === dayPart)).map(
    (dayPart) => (
      <View key={dayPart} className="gap-1">
        <Text variant="caption">{t(`booking.dayParts.${dayPart}`)}</Text>
        <View className="-mx-1 flex-row flex-wrap">
          {slots
            .filter((slot) => getDayPart(slot.startAt) === dayPart)
            .map(({ startAt }) => (
              <View key={startAt} className="min-w-[25%] p-1">
                <Chip
                  label={toLocalTime(startAt)}
                  isSelected={startAt === selectedStartAt}
                  onPress={() => onSelect(startAt)}
                />
              </View>
            ))}
        </View>
      </View>
    ),
  );
}
