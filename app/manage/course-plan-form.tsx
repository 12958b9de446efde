import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { NumberField, SelectField, SwitchField, TextField } from '@/components/ui/fields';
import { FormScreen } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-screen';
import { routes } from '@/contract/routes';
import type { CoursePlan } from '@/contract/routes/course-plans';
import { calculateSessionShare } from '@/contract/rules/courses';
import { formatVnd } from '@/contract/rules/money';
import { useServices } from '@/hooks/queries/catalog';
import { useCoursePlans, useCreateCoursePlan, useUpdateCoursePlan } from '@/hooks/queries/courses';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/lib/navigation';

function CoursePlanForm({ title, plan }: { title: string; plan?: CoursePlan }): ReactElement {
  const { t } = useTranslation();
  const createPlan = useCreateCoursePlan();
  const updatePlan = useUpdateCoursePlan();
  const form = useSchemaForm(routes.createCoursePlan.input, plan ?? { name: '', active: true });
  const { control } = form;
  const [sessions, priceVnd] = useWatch({ control, name: ['sessions', 'priceVnd'] });
  const serviceOptions = (useServices({ includeInactive: true }).data ?? [])
    .filter((service) => service.active || service.id === plan?.serviceId)
    .map((service) => ({ value: service.id, label: service.name, description: formatVnd(service.priceVnd) }));
  const priceHint =
    sessions && priceVnd
      ? t('courses.plans.pricePerVisit', { price: formatVnd(calculateSessionShare({ sessions, priceVnd })) })
      : undefined;

  return (
    <FormScreen
      title={title}
      form={form}
      mutation={plan ? updatePlan : createPlan}
      onSubmit={(values) =>
        plan ? updatePlan.mutate({ ...values, id: plan.id }) : createPlan.mutate(values)
      }
    >
      {plan && <Notice tone="link" message={t('courses.plans.soldKeepTerms')} />}
      <TextField control={control} name="name" label={t('courses.plans.name')} />
      <SelectField control={control} name="serviceId" label={t('booking.service')} options={serviceOptions} />
      <NumberField control={control} name="sessions" kind="integer" label={t('courses.plans.sessions')} />
      <NumberField
        control={control}
        name="priceVnd"
        kind="money"
        label={t('courses.plans.price')}
        hint={priceHint}
      />
      <NumberField
        control={control}
        name="validMonths"
        kind="integer"
        label={t('courses.plans.validMonths')}
      />
      <NumberField
        control={control}
        name="minGapDays"
        kind="integer"
        label={t('courses.plans.minGapDays')}
        isOptional
      />
      <RowGroup>
        <SwitchField control={control} name="active" label={t('courses.plans.active')} />
      </RowGroup>
    </FormScreen>
  );
}

export function CoursePlanFormScreen({ route }: ScreenProps<'CoursePlanForm'>): ReactElement {
  const { t } = useTranslation();
  const planId = route.params?.id;
  const title = t(planId ? 'courses.plans.edit' : 'courses.plans.add');
  return (
    <QueryScreen title={title} query={useCoursePlans({ includeInactive: true })}>
      {(plans) => <CoursePlanForm title={title} plan={plans.find(({ id }) => id === planId)} />}
    </QueryScreen>
  );
}
