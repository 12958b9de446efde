import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

export function PrivacyPolicySection(): ReactElement[] {
  const { t } = useTranslation();
  return Object.values(t('privacy.policy', { returnObjects: true })).map(({ title, body }) => (
    <Section key={title} title={title}>
      <Text tone="secondary">{body}</Text>
    </Section>
  ));
}
