import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CatalogItemFields, NEW_ITEM_VALUES } from '@/components/head-office/CatalogItemFields';
import { EditorScreen } from '@/components/ui/editor-screen';
import { NumberField, SelectField } from '@/components/ui/fields';
import { FormScreen } from '@/components/ui/form';
import { routes } from '@/contract/routes';
import type { Service } from '@/contract/routes/catalog';
import { SERVICE_CATEGORIES } from '@/contract/service-categories';
import { useCreateService, useServiceToEdit, useUpdateService } from '@/hooks/queries/catalog';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/lib/navigation';
import { chooseSubmission } from '@/lib/query/choose-submission';

function ServiceForm({ title, service }: { title: string; service?: Service }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.createService.input, service ?? NEW_ITEM_VALUES);
  const submission = chooseSubmission(service?.id, useCreateService(), useUpdateService());
  const categoryOptions = SERVICE_CATEGORIES.map((value) => ({
    value,
    label: t(`booking.categories.${value}`),
  }));
  return (
    <FormScreen title={title} form={form} {...submission}>
      <FormProvider {...form}>
        <CatalogItemFields>
          <SelectField
            control={form.control}
            name="category"
            label={t('headOffice.catalog.category')}
            options={categoryOptions}
          />
          <NumberField
            control={form.control}
            name="durationMin"
            kind="integer"
            label={t('headOffice.catalog.duration')}
          />
        </CatalogItemFields>
      </FormProvider>
    </FormScreen>
  );
}

export function EditServiceScreen({ route }: ScreenProps<'EditService'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const title = t(id ? 'headOffice.catalog.editService' : 'headOffice.catalog.addService');
  return (
    <EditorScreen title={title} query={useServiceToEdit(id ? { id } : null)}>
      {(service) => <ServiceForm title={title} service={service} />}
    </EditorScreen>
  );
}
