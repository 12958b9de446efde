import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CoursesSection } from '@/components/home/CoursesSection';
import { LastVisitSection } from '@/components/home/LastVisitSection';
import { LeadingServicesSection } from '@/components/home/LeadingServicesSection';
import { UpcomingSection } from '@/components/home/UpcomingSection';
import { WaitlistSection } from '@/components/home/WaitlistSection';
import { PointsBalanceButton } from '@/components/points/PointsBalanceButton';
import { PromotionsSection } from '@/components/promotions/PromotionsSection';
import { TabScreen } from '@/components/shell/TabScreen';
import { getShortName } from '@/components/ui/avatar';
import { Deferred } from '@/components/ui/deferred';
import { useProfile } from '@/hooks/queries/profile';
import { useNow } from '@/hooks/useNow';
import { getDayPart } from '@/lib/day-part';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const dayPart = getDayPart(useNow());
  const name = useProfile({}).data?.name ?? '';
  return (
    <TabScreen
      overline={t(`booking.greeting.${dayPart}`)}
      title={getShortName(name)}
      actions={<PointsBalanceButton />}
    >
      <UpcomingSection />
      <PromotionsSection />
      <LastVisitSection />
      <WaitlistSection />
      <CoursesSection />
      <Deferred>
        <LeadingServicesSection />
      </Deferred>
    </TabScreen>
  );
}
