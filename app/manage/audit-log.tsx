import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditEntryRow } from '@/components/audit/AuditEntryRow';
import { BranchSwitcher } from '@/components/branches/BranchSwitcher';
import { FilterChips } from '@/components/ui/filter-chips';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { AUDIT_GROUPS, type AuditGroup } from '@/contract/routes/audit';
import { useAuditEntries } from '@/hooks/queries/audit';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const [group, setGroup] = useState<AuditGroup>();
  const query = useAuditEntries({ branchId: useSelectedBranch().branchFilter, group });
  const groupOptions = AUDIT_GROUPS.map((value) => ({ value, label: t(`headOffice.audit.groups.${value}`) }));

  return (
    <Screen
      title={t('headOffice.audit.title')}
      subtitle={<BranchSwitcher allowsAll />}
      isScrollable={false}
      isFullWidth
    >
      <PagedList
        query={query}
        header={<FilterChips options={groupOptions} value={group} onChange={setGroup} />}
        renderItem={(entry, index) => <AuditEntryRow entry={entry} isFirst={index === 0} />}
        empty={{
          icon: ScrollText,
          title: t('headOffice.audit.empty'),
          description: t('headOffice.audit.emptyHint'),
        }}
      />
    </Screen>
  );
}
