import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { WriteButton } from '@/components/ui/write-button';
import type { RouteInput } from '@/contract/routes';
import { useJoinWaitlist, useMyWaitlist } from '@/hooks/queries/waitlist';

/** Becomes a notice once the user is on that day's waitlist. */
export function JoinWaitlistButton({ request }: { request: RouteInput<'joinWaitlist'> }): ReactElement {
  const { t } = useTranslation();
  const joinWaitlist = useJoinWaitlist();
  const hasJoined = useMyWaitlist({}).data?.some(
    (entry) =>
      entry.date === request.date &&
      entry.branchId === request.branchId &&
      entry.serviceId === request.serviceId &&
      entry.therapistId === (request.therapistId ?? null),
  );

  if (hasJoined) return <Notice tone="positive" icon={BellRing} message={t('waitlist.joined')} />;
  return (
    <WriteButton
      variant="outline"
      icon={BellRing}
      label={t('waitlist.join')}
      mutation={joinWaitlist}
      onPress={() => joinWaitlist.mutate(request)}
    />
  );
}
