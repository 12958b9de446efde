import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import type { OffPeriod } from '@/contract/rules/day-board';

const STRIPE_TILE_PATH = 'M-5 15 L5 25 M0 0 L20 20 M15 -5 L25 5';

export function OffPeriodCard({ reason }: Pick<OffPeriod, 'reason'>): ReactElement {
  const { t } = useTranslation();
  const patternId = useId();
  return (
    <View className="m-0.5 flex-1 overflow-hidden rounded-lg bg-page">
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id={patternId} width={20} height={20} patternUnits="userSpaceOnUse">
            <Path d={STRIPE_TILE_PATH} stroke={COLORS.card} strokeWidth={5} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      <Text variant="small" tone="secondary" className="p-2">
        {t(`desk.offReasons.${reason}`)}
      </Text>
    </View>
  );
}
