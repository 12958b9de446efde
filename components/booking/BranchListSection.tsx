import MapPin from 'lucide-react-native/icons/map-pin';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { SearchInput } from '@/components/ui/input';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Branch } from '@/contract/routes/catalog';
import { matchesSearch } from '@/contract/rules/text';
import { useBranches } from '@/hooks/queries/catalog';
import { joinLines } from '@/lib/format';

const SEARCHABLE_BRANCH_COUNT = 6;

export function BranchListSection({ onSelect }: { onSelect(branch: Branch): void }): ReactElement {
  const { t } = useTranslation();
  const branches = useBranches({});
  const [searchText, setSearchText] = useState('');
  const matches =
    branches.data?.filter(({ name, city, addressText }) =>
      matchesSearch(`${name} ${city} ${addressText}`, searchText),
    ) ?? [];
  const cities = [...new Set(matches.map((branch) => branch.city))].sort((first, second) =>
    first.localeCompare(second, 'vi'),
  );

  return (
    <Section title={t('booking.chooseBranch')}>
      <QueryView query={branches} empty={{ icon: MapPin, title: t('common.branch.none') }}>
        {({ length: branchCount }) => (
          <>
            {branchCount > SEARCHABLE_BRANCH_COUNT && (
              <SearchInput label={t('common.search')} value={searchText} onChangeText={setSearchText} />
            )}
            {cities.map((city) => (
              <Fragment key={city}>
                <Text variant="caption">{city}</Text>
                <RowGroup>
                  {matches
                    .filter((branch) => branch.city === city)
                    .map((branch) => (
                      <ListRow
                        key={branch.id}
                        icon={MapPin}
                        title={branch.name}
                        subtitle={joinLines(branch.addressText, `${branch.openTime}–${branch.closeTime}`)}
                        onPress={() => onSelect(branch)}
                      />
                    ))}
                </RowGroup>
              </Fragment>
            ))}
            {matches.length === 0 && <Text variant="caption">{t('common.noMatches')}</Text>}
          </>
        )}
      </QueryView>
    </Section>
  );
}
