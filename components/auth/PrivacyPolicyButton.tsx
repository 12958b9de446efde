import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyPolicySection } from '@/components/account/PrivacyPolicySection';
import { Button } from '@/components/ui/button';
import { useDisclosure } from '@/hooks/useDisclosure';

/** Lets someone read the policy before they give their phone number. */
export function PrivacyPolicyButton(): ReactElement {
  const { t } = useTranslation();
  const policy = useDisclosure();
  return (
    <>
      <Button
        variant="link"
        label={t('privacy.policyTitle')}
        onPress={policy.isOpen ? policy.close : policy.open}
      />
      {policy.isOpen && <PrivacyPolicySection />}
    </>
  );
}
