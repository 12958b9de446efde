import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseSwitchRow } from '@/components/courses/CourseSwitchRow';
import { ListRow } from '@/components/ui/list-row';
import { Select } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { WriteButton } from '@/components/ui/write-button';
import type { Service } from '@/contract/routes/catalog';
import { addMinutes } from '@/contract/rules/time';
import { useStartWalkIn } from '@/hooks/queries/desk';
import { useTherapists } from '@/hooks/queries/slots';
import { useCourseChoice } from '@/hooks/useCourseChoice';
import { useErrorOfInput } from '@/hooks/useErrorOfInput';
import { useNow } from '@/hooks/useNow';
import { formatTimeRange } from '@/lib/format';
import { showSuccess } from '@/lib/toast';

interface StartWalkInSheetProps {
  branchId: string;
  customerId: string;
  service: Service;
  onClose(): void;
}

export function StartWalkInSheet({
  branchId,
  customerId,
  service,
  onClose,
}: StartWalkInSheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const serviceId = service.id;
  const therapists = useTherapists({ branchId, serviceId }).data ?? [];
  const courseChoice = useCourseChoice({ serviceId, customerId });
  const startWalkIn = useStartWalkIn();
  const [therapistId, setTherapistId] = useState<string | null>(null);
  const error = useErrorOfInput(startWalkIn.error, [therapistId, courseChoice.courseId]);

  function startService(): void {
    courseChoice.pinCourse();
    startWalkIn.mutate(
      { branchId, customerId, serviceId, therapistId, courseId: courseChoice.courseId },
      {
        onSuccess({ therapistName }) {
          showSuccess(t('desk.walkInStarted', { name: therapistName }));
          onClose();
        },
      },
    );
  }

  return (
    <Sheet title={t('desk.walkIn')} onClose={onClose}>
      <ListRow title={service.name} subtitle={formatTimeRange(now, addMinutes(now, service.durationMin))} />
      <Select
        label={t('booking.therapist')}
        icon={UserRound}
        options={[
          { value: null, label: t('booking.anyTherapist') },
          ...therapists.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={therapistId}
        onChange={setTherapistId}
      />
      <CourseSwitchRow choice={courseChoice} />
      <WriteButton
        label={t('desk.startNow')}
        mutation={{ isPending: startWalkIn.isPending, error }}
        onPress={startService}
      />
    </Sheet>
  );
}
