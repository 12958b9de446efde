import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { InlineError } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { formatDateTime } from '@/contract/rules/time';
import { useSetTreatmentConsent, useTreatmentConsent } from '@/hooks/queries/courses';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeError } from '@/lib/api/errors';

/** Where the user gives consent to treatment notes, or withdraws it and erases them. */
export function TreatmentConsentSection(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const withdrawDialog = useDisclosure();
  const setConsent = useSetTreatmentConsent();

  function changeConsent(isGiven: boolean): void {
    if (isGiven) setConsent.mutate({ isGiven });
    else withdrawDialog.open();
  }

  return (
    <Section title={t('courses.notes.title')}>
      <QueryView query={useTreatmentConsent({})}>
        {({ givenAt }) => (
          <RowGroup>
            <SwitchRow
              label={t('courses.consent.allow')}
              description={
                givenAt ? t('courses.consent.givenAt', { time: formatDateTime(givenAt) }) : undefined
              }
              value={givenAt !== null}
              onChange={changeConsent}
              isDisabled={!isOnline || setConsent.isPending}
            />
          </RowGroup>
        )}
      </QueryView>
      {setConsent.error && <InlineError message={describeError(setConsent.error)} />}
      <Text variant="small">{t('courses.consent.hint')}</Text>
      {withdrawDialog.isOpen && (
        <ConfirmDialog
          title={t('courses.consent.withdrawTitle')}
          description={t('courses.consent.withdrawDescription')}
          confirmLabel={t('courses.consent.withdraw')}
          mutation={setConsent}
          onConfirm={() => setConsent.mutate({ isGiven: false }, { onSuccess: withdrawDialog.close })}
          onClose={withdrawDialog.close}
        />
      )}
    </Section>
  );
}
