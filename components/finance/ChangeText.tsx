import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';

/** A rise in green or a fall in red. */
export function ChangeText({ changePct }: { changePct: number }): ReactElement {
  const { t } = useTranslation();
  const isFall = changePct < 0;
  const percent = Math.abs(changePct);
  return (
    <Text variant="label" tone={isFall ? 'negative' : 'positive'}>
      {t(isFall ? 'finance.change.down' : 'finance.change.up', { percent })}
    </Text>
  );
}
