import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchField } from '@/components/branches/BranchField';
import { ImageField } from '@/components/media/ImageField';
import { RowGroup } from '@/components/ui/card';
import { Columns } from '@/components/ui/columns';
import { EditorScreen } from '@/components/ui/editor-screen';
import { DateField, NumberField, SwitchField, TextField } from '@/components/ui/fields';
import { FormScreen } from '@/components/ui/form';
import { MultiSelectField } from '@/components/ui/multi-select-field';
import type { SelectOption } from '@/components/ui/select';
import { routes } from '@/contract/routes';
import type { Product, Service } from '@/contract/routes/catalog';
import type { Promotion } from '@/contract/routes/promotions';
import { formatVnd } from '@/contract/rules/money';
import { useAllProducts, useServices } from '@/hooks/queries/catalog';
import { useCreatePromotion, usePromotionToEdit, useUpdatePromotion } from '@/hooks/queries/promotions';
import { useToday } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/lib/navigation';
import { chooseSubmission } from '@/lib/query/choose-submission';

const NEW_PROMOTION_VALUES = {
  title: '',
  imageUrl: null,
  branchId: null,
  discountPct: 0,
  serviceIds: [],
  productIds: [],
  active: true,
};

function toItemOptions(items: (Service | Product)[] = []): SelectOption<string>[] {
  return items.map(({ id, name, priceVnd }) => ({
    value: id,
    label: name,
    description: formatVnd(priceVnd),
  }));
}

function PromotionForm({ title, promotion }: { title: string; promotion?: Promotion }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const form = useSchemaForm(
    routes.createPromotion.input,
    promotion ?? { ...NEW_PROMOTION_VALUES, startDate: today },
  );
  const { control } = form;
  const submission = chooseSubmission(promotion?.id, useCreatePromotion(), useUpdatePromotion());
  const serviceOptions = toItemOptions(useServices({}).data);
  const productOptions = toItemOptions(useAllProducts({}).data);

  return (
    <FormScreen title={title} form={form} {...submission}>
      <TextField control={control} name="title" label={t('headOffice.promotions.headline')} />
      <Columns>
        <DateField control={control} name="startDate" label={t('headOffice.promotions.startDate')} />
        <DateField control={control} name="endDate" label={t('headOffice.promotions.endDate')} />
      </Columns>
      <BranchField control={control} name="branchId" allowsAll />
      <NumberField
        control={control}
        name="discountPct"
        kind="percent"
        label={t('headOffice.promotions.discount')}
        hint={t('headOffice.promotions.discountHint')}
      />
      <MultiSelectField
        control={control}
        name="serviceIds"
        label={t('headOffice.catalog.services')}
        options={serviceOptions}
      />
      <MultiSelectField
        control={control}
        name="productIds"
        label={t('headOffice.catalog.products')}
        options={productOptions}
      />
      <ImageField control={control} name="imageUrl" label={t('headOffice.photo')} isOptional />
      <RowGroup>
        <SwitchField
          control={control}
          name="active"
          label={t('headOffice.promotions.active')}
          hint={t('headOffice.promotions.activeHint')}
        />
      </RowGroup>
    </FormScreen>
  );
}

export function EditPromotionScreen({ route }: ScreenProps<'EditPromotion'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const title = t(id ? 'headOffice.promotions.edit' : 'headOffice.promotions.add');
  return (
    <EditorScreen title={title} query={usePromotionToEdit(id ? { id } : null)}>
      {(promotion) => <PromotionForm title={title} promotion={promotion} />}
    </EditorScreen>
  );
}
