import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { Readership } from '@/contract/routes/news';

export function ReadershipBar({ readership }: { readership: Readership }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Text variant="label" tone="secondary">
        {t('news.readership', readership)}
      </Text>
      <ProgressBar
        label={t('news.read')}
        total={readership.audienceCount}
        segments={[{ value: readership.readCount, color: 'feature' }]}
      />
    </View>
  );
}
