import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Columns } from '@/components/ui/columns';
import { PagedList } from '@/components/ui/paged-list';
import { Select } from '@/components/ui/select';
import {
  FINANCE_CATEGORIES,
  FINANCE_KINDS,
  type FinanceCategory,
  type FinanceEntry,
  type FinanceKind,
} from '@/contract/routes/finance';
import { useFinanceEntries } from '@/hooks/queries/finance';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { EntryRow } from './EntryRow';
import { ManualEntrySheet } from './ManualEntrySheet';

const SOURCE_SCREENS = {
  appointment: 'Appointment',
  order: 'Order',
  course: 'Course',
  payslip: 'Payslip',
  statement: 'Statement',
} as const;

interface EntriesSectionProps {
  period: { month: string } | { date: string };
  /** The control that changes `period`. */
  periodPicker: ReactNode;
  /** The selected branch when omitted. */
  fixedBranchId?: string;
  initialKind?: FinanceKind;
  initialCategory?: FinanceCategory;
}

/** A period's entries with their filters. An automatic entry opens its source, and a manual one its details. */
export function EntriesSection({
  period,
  periodPicker,
  fixedBranchId,
  initialKind,
  initialCategory,
}: EntriesSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branches, branchFilter } = useSelectedBranch();
  const [kind, setKind] = useState(initialKind);
  const [category, setCategory] = useState(initialCategory);
  const [manualEntry, setManualEntry] = useState<FinanceEntry | null>(null);
  const branchId = fixedBranchId ?? branchFilter;
  const query = useFinanceEntries({ ...period, branchId, kind, category });

  function openEntry(entry: FinanceEntry): void {
    const { sourceType, sourceId, productId } = entry;
    if (!sourceType || !sourceId) setManualEntry(entry);
    else if (sourceType !== 'stock_move') navigation.navigate(SOURCE_SCREENS[sourceType], { id: sourceId });
    else if (productId) navigation.navigate('StockItem', { branchId: entry.branchId, productId });
  }

  const filters = (
    <Columns>
      {periodPicker}
      <View className="flex-row gap-3">
        <View className="flex-[2]">
          <Select
            label={t('finance.entries.kind')}
            options={[
              { value: undefined, label: t('finance.entries.allKinds') },
              ...FINANCE_KINDS.map((value) => ({ value, label: t(`finance.kinds.${value}`) })),
            ]}
            value={kind}
            onChange={setKind}
          />
        </View>
        <View className="flex-[3]">
          <Select
            label={t('finance.entries.category')}
            options={[
              { value: undefined, label: t('finance.entries.allCategories') },
              ...FINANCE_CATEGORIES.map((value) => ({ value, label: t(`finance.categories.${value}`) })),
            ]}
            value={category}
            onChange={setCategory}
          />
        </View>
      </View>
    </Columns>
  );
  return (
    <>
      <PagedList
        query={query}
        header={filters}
        renderItem={(entry, index) => (
          <EntryRow
            entry={entry}
            isFirst={index === 0}
            showsBranch={!branchId && branches.length > 1}
            onPress={() => openEntry(entry)}
          />
        )}
        empty={{
          icon: ReceiptText,
          title: t('finance.entries.empty'),
          description: t('finance.entries.emptyHint'),
        }}
      />
      {manualEntry && <ManualEntrySheet entry={manualEntry} onClose={() => setManualEntry(null)} />}
    </>
  );
}
