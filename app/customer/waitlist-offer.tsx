import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingSheet } from '@/components/booking/BookingSheet';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ValueRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { WriteButton } from '@/components/ui/write-button';
import type { WaitlistOffer } from '@/contract/routes/waitlist';
import { toLocalTime } from '@/contract/rules/time';
import { useLeaveWaitlist, useMyWaitlist } from '@/hooks/queries/waitlist';
import { useGoBack } from '@/hooks/useGoBack';
import { formatShortDate } from '@/lib/format';
import type { ScreenProps } from '@/lib/navigation';
import { showSuccess } from '@/lib/toast';

function OfferDetail({ offer, onBook }: { offer: WaitlistOffer; onBook(): void }): ReactElement {
  const { t } = useTranslation();
  const time = offer.freeStartAt && toLocalTime(offer.freeStartAt);
  return (
    <>
      <Notice
        tone={time ? 'positive' : 'link'}
        icon={BellRing}
        message={time ? t('waitlist.offer', { time }) : t('waitlist.joined')}
      />
      <RowGroup>
        <ValueRow label={t('booking.service')} value={offer.serviceName} />
        <ValueRow label={t('waitlist.date')} value={formatShortDate(offer.date)} />
        <ValueRow label={t('common.branch.label')} value={offer.branchName} />
        <ValueRow label={t('booking.therapist')} value={offer.therapistName ?? t('booking.anyTherapist')} />
      </RowGroup>
      <Button
        label={time ? t('waitlist.bookSlot', { time }) : t('waitlist.seeOtherTimes')}
        onPress={onBook}
      />
    </>
  );
}

/** One waitlist entry. When its day has a free slot, it opens with that slot ready to confirm. */
export function WaitlistOfferScreen({ navigation, route }: ScreenProps<'WaitlistOffer'>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const waitlist = useMyWaitlist({});
  const leaveWaitlist = useLeaveWaitlist();
  const offer = waitlist.data?.find(({ id }) => id === route.params.id);

  // The sheet keeps a copy, because booking ends the entry. Undefined until it first opens; null once closed.
  const [sheetOffer, setSheetOffer] = useState<WaitlistOffer | null>();
  if (sheetOffer === undefined && offer?.freeStartAt && !waitlist.isFetching) setSheetOffer(offer);

  function finishLeaving(): void {
    showSuccess(t('waitlist.left'));
    goBack();
  }

  return (
    <Screen title={t('waitlist.title')}>
      <QueryView query={waitlist}>
        {() =>
          offer ? (
            <>
              <OfferDetail offer={offer} onBook={() => setSheetOffer(offer)} />
              <WriteButton
                variant="danger"
                label={t('waitlist.leave')}
                mutation={leaveWaitlist}
                onPress={() => leaveWaitlist.mutate({ id: offer.id }, { onSuccess: finishLeaving })}
              />
            </>
          ) : (
            <EmptyState
              icon={BellRing}
              title={t('waitlist.ended')}
              description={t('waitlist.endedHint')}
              action={{
                label: t('account.links.Appointments'),
                onPress: () => navigation.replace('Appointments'),
              }}
            />
          )
        }
      </QueryView>
      {sheetOffer && (
        <BookingSheet
          branchId={sheetOffer.branchId}
          serviceId={sheetOffer.serviceId}
          therapistId={sheetOffer.therapistId ?? undefined}
          courseId={sheetOffer.courseId ?? undefined}
          initialDate={sheetOffer.date}
          initialStartAt={sheetOffer.freeStartAt ?? undefined}
          onClose={() => setSheetOffer(null)}
        />
      )}
    </Screen>
  );
}
