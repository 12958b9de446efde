import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CoursePlanRow } from '@/components/courses/CoursePlanRow';
import { ListScreen } from '@/components/ui/list-screen';
import { PagedList } from '@/components/ui/paged-list';
import { useCoursePlans } from '@/hooks/queries/courses';
import type { ScreenProps } from '@/lib/navigation';

export function CoursePlansScreen({ navigation }: ScreenProps<'CoursePlans'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('courses.plans.title')}
      addLabel={t('courses.plans.add')}
      onAdd={() => navigation.navigate('CoursePlanForm')}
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
        }}
      />
    </ListScreen>
  );
}
