import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/card';
import { EditorScreen } from '@/components/ui/editor-screen';
import { SelectField, SwitchField, TextField, TIME_OPTIONS } from '@/components/ui/fields';
import { FormScreen } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { SuggestionField } from '@/components/ui/suggestion-field';
import { routes } from '@/contract/routes';
import type { Branch } from '@/contract/routes/catalog';
import { useBranches, useBranchToEdit, useCreateBranch, useUpdateBranch } from '@/hooks/queries/catalog';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/lib/navigation';
import { chooseSubmission } from '@/lib/query/choose-submission';

const NEW_BRANCH_VALUES = {
  name: '',
  city: '',
  addressText: '',
  phone: '',
  openTime: '09:00',
  closeTime: '21:00',
  active: true,
};

function BranchForm({ title, branch }: { title: string; branch?: Branch }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.createBranch.input, branch ?? NEW_BRANCH_VALUES);
  const { control } = form;
  const submission = chooseSubmission(branch?.id, useCreateBranch(), useUpdateBranch());
  const cities = useBranches({ includeInactive: true }).data?.map(({ city }) => city) ?? [];

  const [openTime, closeTime, active] = useWatch({ control, name: ['openTime', 'closeTime', 'active'] });
  const reducesHours =
    branch?.active === true && (!active || openTime > branch.openTime || closeTime < branch.closeTime);

  return (
    <FormScreen title={title} form={form} {...submission}>
      <TextField
        control={control}
        name="name"
        label={t('headOffice.name')}
        inputProps={{ autoCapitalize: 'words' }}
      />
      <SuggestionField
        control={control}
        name="city"
        label={t('headOffice.branches.city')}
        suggestions={cities}
      />
      <TextField control={control} name="addressText" label={t('headOffice.branches.address')} />
      <TextField
        control={control}
        name="phone"
        label={t('headOffice.branches.phone')}
        inputProps={{ inputMode: 'tel' }}
        isOptional
      />
      <View className="flex-row gap-3">
        {(['openTime', 'closeTime'] as const).map((name) => (
          <View key={name} className="flex-1">
            <SelectField
              control={control}
              name={name}
              label={t(`headOffice.branches.${name}`)}
              options={TIME_OPTIONS}
            />
          </View>
        ))}
      </View>
      <RowGroup>
        <SwitchField
          control={control}
          name="active"
          label={t('headOffice.branches.active')}
          hint={t('headOffice.branches.activeHint')}
        />
      </RowGroup>
      {reducesHours && <Notice message={t('headOffice.branches.handoverWarning')} />}
    </FormScreen>
  );
}

export function EditBranchScreen({ route }: ScreenProps<'EditBranch'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const title = t(id ? 'headOffice.branches.edit' : 'headOffice.branches.add');
  return (
    <EditorScreen title={title} query={useBranchToEdit(id ? { id } : null)}>
      {(branch) => <BranchForm title={title} branch={branch} />}
    </EditorScreen>
  );
}
