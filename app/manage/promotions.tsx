import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeOffer } from '@/components/promotions/describe-offer';
import { ListRow } from '@/components/ui/list-row';
import { ListScreen } from '@/components/ui/list-screen';
import { PagedList } from '@/components/ui/paged-list';
import { Pill } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';
import type { Promotion } from '@/contract/routes/promotions';
import { getPromotionStatus, type PromotionStatus } from '@/contract/rules/promotions';
import { formatDate } from '@/contract/rules/time';
import { usePromotions } from '@/hooks/queries/promotions';
import { useToday } from '@/hooks/useNow';
import { joinDetails, joinLines } from '@/lib/format';
import type { ScreenProps } from '@/lib/navigation';

const STATUS_TONES: Record<PromotionStatus, Tone> = {
  scheduled: 'link',
  running: 'positive',
  paused: 'warning',
  ended: 'muted',
};

function PromotionRow({ promotion, onPress }: { promotion: Promotion; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const status = getPromotionStatus(promotion, useToday());
  const period = `${formatDate(promotion.startDate)} – ${formatDate(promotion.endDate)}`;
  const terms = joinDetails(describeOffer(promotion), promotion.branchName ?? t('headOffice.allBranches'));
  return (
    <ListRow
      title={promotion.title}
      subtitle={joinLines(period, terms)}
      trailing={<Pill tone={STATUS_TONES[status]} label={t(`headOffice.promotions.statuses.${status}`)} />}
      onPress={onPress}
    />
  );
}

export function PromotionsScreen({ navigation }: ScreenProps<'Promotions'>): ReactElement {
  const { t } = useTranslation();
  const query = usePromotions({ includeInactive: true });
  return (
    <ListScreen
      title={t('headOffice.promotions.title')}
      addLabel={t('headOffice.promotions.add')}
      onAdd={() => navigation.navigate('EditPromotion')}
    >
      <PagedList
        query={query}
        renderItem={(promotion) => (
          <PromotionRow
            promotion={promotion}
            onPress={() => navigation.navigate('EditPromotion', { id: promotion.id })}
          />
        )}
        empty={{
          icon: BadgePercent,
          title: t('headOffice.promotions.empty'),
          description: t('headOffice.promotions.emptyHint'),
        }}
      />
    </ListScreen>
  );
}
