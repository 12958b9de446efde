import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '@/components/ui/input';
import { ListRow } from '@/components/ui/list-row';
import { ListScreen } from '@/components/ui/list-screen';
import { PagedList } from '@/components/ui/paged-list';
import { Pill } from '@/components/ui/pill';
import { matchesSearch } from '@/contract/rules/text';
import { useBranches } from '@/hooks/queries/catalog';
import { useSearchText } from '@/hooks/useSearchText';
import { joinDetails } from '@/lib/format';
import type { ScreenProps } from '@/lib/navigation';

export function BranchesScreen({ navigation }: ScreenProps<'Branches'>): ReactElement {
  const { t } = useTranslation();
  const { q, inputProps } = useSearchText();
  const query = useBranches({ includeInactive: true });
  const matches = query.data?.filter(({ name, city }) => matchesSearch(`${name} ${city}`, q ?? ''));

  return (
    <ListScreen
      title={t('headOffice.branches.title')}
      addLabel={t('headOffice.branches.add')}
      onAdd={() => navigation.navigate('EditBranch')}
    >
      <PagedList
        query={{ ...query, data: matches }}
        header={<SearchInput label={t('common.search')} {...inputProps} />}
        renderItem={({ id, name, city, openTime, closeTime, active }) => (
          <ListRow
            icon={Store}
            title={name}
            subtitle={joinDetails(city, `${openTime}–${closeTime}`)}
            trailing={active ? undefined : <Pill tone="muted" label={t('headOffice.inactive')} />}
            onPress={() => navigation.navigate('EditBranch', { id })}
          />
        )}
        empty={
          q
            ? { icon: Store, title: t('common.noMatches') }
            : { icon: Store, title: t('common.branch.none'), description: t('headOffice.branches.emptyHint') }
        }
      />
    </ListScreen>
  );
}
