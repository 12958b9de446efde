import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { InlineError } from '@/components/ui/notice';
import { OptionSheet } from '@/components/ui/select';
import { LANGUAGES } from '@/contract/languages';
import type { Language } from '@/contract/schemas';
import { useUpdateProfile } from '@/hooks/queries/profile';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeError } from '@/lib/api/errors';

// Each language names itself, so that its readers can find it from the other.
const LANGUAGE_NAMES: Record<Language, string> = { vi: 'Tiếng Việt', en: 'English' };

export function LanguageRow({ language }: { language: Language }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  const updateProfile = useUpdateProfile();
  return (
    <>
      <ListRow
        icon={Languages}
        title={t('account.language')}
        subtitle={isOnline ? LANGUAGE_NAMES[language] : t('common.offline.writeDisabled')}
        onPress={isOnline ? sheet.open : undefined}
      />
      {updateProfile.error && <InlineError message={describeError(updateProfile.error)} />}
      {sheet.isOpen && (
        <OptionSheet
          label={t('account.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={(chosen) => updateProfile.mutate({ language: chosen })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
