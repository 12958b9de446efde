import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ShortcutGrid } from '@/components/dashboard/ShortcutGrid';
import { HandoverBanner } from '@/components/rota/HandoverBanner';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import type { EmptyStateProps } from '@/components/ui/empty-state';
import { SearchInput } from '@/components/ui/input';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { RowHighlight } from '@/components/ui/row-highlight';
import { ScrollBody } from '@/components/ui/screen';
import { SplitView } from '@/components/ui/split-view';
import { useEmployees } from '@/hooks/queries/employees';
import { useIsWide } from '@/hooks/useIsWide';
import { useSearchText } from '@/hooks/useSearchText';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { formatPersonName, joinLines } from '@/lib/format';
import { EmployeeSection } from './EmployeeSection';

const STATUSES = ['current', 'former'] as const;

/** The People section of the Staff tab. An undefined `branchId` means all of the user's branches. */
export function PeopleSection({ branchId }: { branchId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const search = useSearchText();
  const { branches } = useSelectedBranch();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('current');
  const [chosenId, setChosenId] = useState<string>();
  const employees = useEmployees({ branchId, status, q: search.q });

  const selectedId = isWide ? (chosenId ?? employees.data?.[0]?.id) : undefined;
  const showsBranch = !branchId && branches.length > 1;
  const addAction = { label: t('staff.add'), onPress: () => navigation.navigate('NewEmployee') };

  function openEmployee(id: string): void {
    if (isWide) setChosenId(id);
    else navigation.navigate('Employee', { id });
  }

  function getEmptyState(): EmptyStateProps {
    if (search.q) return { icon: IdCard, title: t('common.noMatches') };
    if (status === 'former') return { icon: IdCard, title: t('staff.empty.former') };
    return {
      icon: IdCard,
      title: t('staff.empty.current'),
      description: t('staff.empty.hint'),
      action: addAction,
    };
  }

  const header = (
    <>
      <HandoverBanner branchId={branchId} />
      <ShortcutGrid screens={['Rota', 'Closures', 'Holidays']} columnCount={3} />
      <View className="flex-row items-center gap-2">
        <SearchInput label={t('staff.search')} {...search.inputProps} className="flex-1" />
        <IconButton icon={UserPlus} {...addAction} className="h-12 w-12 bg-primary" />
      </View>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {STATUSES.map((option) => (
          <Chip
            key={option}
            label={t(`staff.statuses.${option}`)}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </View>
    </>
  );
  return (
    <SplitView
      detail={
        <ScrollBody key={selectedId}>{selectedId ? <EmployeeSection id={selectedId} /> : null}</ScrollBody>
      }
    >
      <PagedList
        query={employees}
        header={header}
        renderItem={({ id, name, avatarUrl, title, branchName }) => (
          <RowHighlight isSelected={id === selectedId}>
            <ListRow
              leading={<Avatar name={name} url={avatarUrl} />}
              title={formatPersonName(name)}
              subtitle={joinLines(title, showsBranch && branchName)}
              onPress={() => openEmployee(id)}
            />
          </RowHighlight>
        )}
        empty={getEmptyState()}
      />
    </SplitView>
  );
}
