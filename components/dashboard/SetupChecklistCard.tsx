import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useSetupProgress } from '@/hooks/queries/dashboard';

const STEPS = [
  { name: 'hasBranch', icon: Store, screen: 'EditBranch', needsBranch: false },
  { name: 'hasService', icon: Sparkles, screen: 'EditService', needsBranch: false },
  { name: 'hasTherapist', icon: UserPlus, screen: 'NewEmployee', needsBranch: true },
] as const;

/** Leads the first admin to a bookable branch. Renders nothing once there is one. */
export function SetupChecklistCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useSetupProgress({}).data;
  if (!progress) return null;
  const doneCount = STEPS.filter(({ name }) => progress[name]).length;
  if (doneCount === STEPS.length) return null;

  return (
    <Card className="gap-2 border-feature pb-1">
      <Text role="heading" variant="section">
        {t('dashboard.setup.title')}
      </Text>
      <Text variant="caption">{t('dashboard.setup.progress', { doneCount, stepCount: STEPS.length })}</Text>
      <ProgressBar
        label={t('dashboard.setup.title')}
        total={STEPS.length}
        segments={[{ value: doneCount, color: 'feature' }]}
      />
      <View>
        {STEPS.map(({ name, icon, screen, needsBranch }) => {
          const isDone = progress[name];
          const isAvailable = !isDone && (progress.hasBranch || !needsBranch);
          return (
            <ListRow
              key={name}
              leading={
                isDone ? (
                  <IconBadge icon={Check} tone="positive" />
                ) : (
                  <IconBadge icon={icon} tone={isAvailable ? 'link' : 'muted'} />
                )
              }
              title={t(`dashboard.setup.${name}.title`)}
              subtitle={isDone ? t('common.done') : t(`dashboard.setup.${name}.hint`)}
              onPress={isAvailable ? () => navigation.navigate(screen) : undefined}
            />
          );
        })}
      </View>
    </Card>
  );
}
