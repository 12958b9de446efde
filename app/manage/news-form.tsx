import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImageField } from '@/components/media/ImageField';
import { SelectField, TextField } from '@/components/ui/fields';
import { FormScreen } from '@/components/ui/form';
import { QueryScreen } from '@/components/ui/query-screen';
import type { SelectOption } from '@/components/ui/select';
import { ACCESS } from '@/contract/access';
import { type ParsedInput, type RouteInput, routes } from '@/contract/routes';
import { useCreateNewsPost, useNewsPost, useUpdateNewsPost } from '@/hooks/queries/news';
import { useAccess } from '@/hooks/useAccess';
import type { FormSubmission } from '@/hooks/useFormSubmission';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import type { ScreenProps } from '@/lib/navigation';

const BODY_INPUT_PROPS = { multiline: true, style: { minHeight: 200 } };

interface NewsFormProps extends Omit<
  FormSubmission<RouteInput<'createNewsPost'>, ParsedInput<'createNewsPost'>>,
  'form'
> {
  title: string;
  defaultValues: RouteInput<'createNewsPost'>;
  /** Omitted for a published post, whose audience is fixed. */
  audienceOptions?: SelectOption<string | null>[];
}

function NewsForm({ defaultValues, audienceOptions, ...props }: NewsFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.createNewsPost.input, defaultValues);
  const { control } = form;
  return (
    <FormScreen form={form} {...props}>
      {audienceOptions && (
        <SelectField
          control={control}
          name="branchId"
          label={t('news.form.audience')}
          hint={t('news.form.audienceHint')}
          options={audienceOptions}
        />
      )}
      <TextField control={control} name="title" label={t('news.form.title')} />
      <TextField control={control} name="body" label={t('news.form.body')} inputProps={BODY_INPUT_PROPS} />
      <ImageField control={control} name="imageUrl" label={t('news.form.image')} isOptional />
    </FormScreen>
  );
}

export function ComposeNewsScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useAccess().hasAccess(ACCESS.admin);
  const { query, branches, branch, branchFilter } = useSelectedBranch();
  const createPost = useCreateNewsPost();

  const branchOptions = branches.map(({ id, name, city }) => ({ value: id, label: name, description: city }));
  const chainOptions = isAdmin ? [{ value: null, label: t('news.allBranches') }] : [];
  return (
    <QueryScreen title={t('news.form.newTitle')} query={query}>
      {() => (
        <NewsForm
          title={t('news.form.newTitle')}
          defaultValues={{
            title: '',
            body: '',
            imageUrl: null,
            branchId: isAdmin && !branchFilter ? null : branch?.id,
          }}
          audienceOptions={[...chainOptions, ...branchOptions]}
          mutation={createPost}
          onSubmit={createPost.mutate}
          submitLabel={t('news.form.publish')}
          successMessage={t('news.form.published')}
        />
      )}
    </QueryScreen>
  );
}

export function EditNewsScreen({ route }: ScreenProps<'EditNews'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const updatePost = useUpdateNewsPost();
  return (
    <QueryScreen title={t('news.form.editTitle')} query={useNewsPost({ id })}>
      {({ title, body, imageUrl }) => (
        <NewsForm
          title={t('news.form.editTitle')}
          defaultValues={{ title, body, imageUrl }}
          mutation={updatePost}
          onSubmit={(content) => updatePost.mutate({ id, ...content })}
        />
      )}
    </QueryScreen>
  );
}
