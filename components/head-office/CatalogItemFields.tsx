import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ImageField } from '@/components/media/ImageField';
import { RowGroup } from '@/components/ui/card';
import { NumberField, SwitchField, TextField } from '@/components/ui/fields';
import type { RouteInput } from '@/contract/routes';

type ItemValues = Omit<RouteInput<'createProduct'>, 'category'>;

export const NEW_ITEM_VALUES = { name: '', description: '', imageUrl: null, leading: false, active: true };

/** The fields that services and products share, around those of one kind. It needs a `FormProvider`. */
export function CatalogItemFields({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ItemValues>();
  return (
    <>
      <TextField control={control} name="name" label={t('headOffice.name')} />
      {children}
      <NumberField
        control={control}
        name="priceVnd"
        kind="money"
        label={t('headOffice.catalog.price')}
        hint={t('headOffice.catalog.priceHint')}
      />
      <TextField
        control={control}
        name="description"
        label={t('headOffice.catalog.description')}
        inputProps={{ multiline: true }}
        isOptional
      />
      <ImageField control={control} name="imageUrl" label={t('headOffice.photo')} shape="square" isOptional />
      <RowGroup>
        <SwitchField
          control={control}
          name="leading"
          label={t('headOffice.catalog.leading')}
          hint={t('headOffice.catalog.leadingHint')}
        />
        <SwitchField
          control={control}
          name="active"
          label={t('headOffice.catalog.active')}
          hint={t('headOffice.catalog.activeHint')}
        />
      </RowGroup>
    </>
  );
}
