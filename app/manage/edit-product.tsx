import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CatalogItemFields, NEW_ITEM_VALUES } from '@/components/head-office/CatalogItemFields';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FormScreen } from '@/components/ui/form';
import { SuggestionField } from '@/components/ui/suggestion-field';
import { routes } from '@/contract/routes';
import type { Product } from '@/contract/routes/catalog';
import { useCreateProduct, useProductToEdit, useUpdateProduct } from '@/hooks/queries/catalog';
import { useProductCategories } from '@/hooks/queries/products';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/lib/navigation';
import { chooseSubmission } from '@/lib/query/choose-submission';

function ProductForm({ title, product }: { title: string; product?: Product }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.createProduct.input, product ?? { ...NEW_ITEM_VALUES, category: '' });
  const submission = chooseSubmission(product?.id, useCreateProduct(), useUpdateProduct());
  const categories = useProductCategories({}).data?.map(({ name }) => name) ?? [];
  return (
    <FormScreen title={title} form={form} {...submission}>
      <FormProvider {...form}>
        <CatalogItemFields>
          <SuggestionField
            control={form.control}
            name="category"
            label={t('headOffice.catalog.category')}
            suggestions={categories}
          />
        </CatalogItemFields>
      </FormProvider>
    </FormScreen>
  );
}

export function EditProductScreen({ route }: ScreenProps<'EditProduct'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const title = t(id ? 'headOffice.catalog.editProduct' : 'headOffice.catalog.addProduct');
  return (
    <EditorScreen title={title} query={useProductToEdit(id ? { id } : null)}>
      {(product) => <ProductForm title={title} product={product} />}
    </EditorScreen>
  );
}
