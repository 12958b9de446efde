import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { getPromotionStatus } from '@/contract/rules/promotions';
import { usePromotions } from '@/hooks/queries/promotions';
import { useToday } from '@/hooks/useNow';
import { PromotionCard } from './PromotionCard';

const CARD_GAP = 12;
const MAX_CARD_WIDTH = 420;
/** Leaves the edge of the next card in view. */
const CARD_WIDTH_SHARE = 0.84;

/** Today's promotions on Home. Renders nothing without any. */
export function PromotionsSection(): ReactElement | null {
  const today = useToday();
  const cardWidth = Math.min(useWindowDimensions().width * CARD_WIDTH_SHARE, MAX_CARD_WIDTH);
  const query = usePromotions({});
  // The offline copy can hold promotions that have ended since.
  const promotions =
    query.data?.filter((promotion) => getPromotionStatus(promotion, today) === 'running') ?? [];

  const [firstPromotion] = promotions;
  if (!firstPromotion) return null;
  if (promotions.length === 1) return <PromotionCard promotion={firstPromotion} />;
  return (
    <View className="-mx-4">
      <FlatList
        horizontal
        data={promotions}
        renderItem={({ item }) => (
          <View style={{ width: cardWidth }} className="grow">
            <PromotionCard promotion={item} />
          </View>
        )}
        contentContainerStyle={{ paddingHorizontal: 16, gap: CARD_GAP }}
        snapToInterval={cardWidth + CARD_GAP}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
      />
    </View>
  );
}
