import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CoursePlanRow } from '@/components/courses/CoursePlanRow';
import { IconButton } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { useCoursePlans } from '@/hooks/queries/courses';
import type { ScreenProps } from '@/lib/navigation';

export function CoursePlansScreen({ navigation }: ScreenProps<'CoursePlans'>): ReactElement {
  const { t } = useTranslation();
  const addAction = { label: t('courses.plans.add'), onPress: () => navigation.navigate('CoursePlanForm') };
  return (
    <Screen
      title={t('courses.plans.title')}
      actions={<IconButton icon={Plus} className="bg-primary" {...addAction} />}
      isScrollable={false}
    >
      <PagedList
        query={useCoursePlans({ includeInactive: true })}
        renderItem={(plan) => (
          <CoursePlanRow plan={plan} onPress={() => navigation.navigate('CoursePlanForm', { id: plan.id })} />
        )}
        empty={{
          icon: Layers,
          title: t('courses.plans.empty'),
          description: t('courses.plans.emptyHint'),
          action: addAction,
        }}
      />
    </Screen>
  );
}
