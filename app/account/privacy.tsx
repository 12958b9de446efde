import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyPolicySection } from '@/components/account/PrivacyPolicySection';
import { TreatmentConsentSection } from '@/components/courses/TreatmentConsentSection';
import { Screen } from '@/components/ui/screen';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.links.Privacy')}>
      <TreatmentConsentSection />
      <PrivacyPolicySection />
    </Screen>
  );
}
