import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import type { CategoryTotal, ReportScope } from '@/contract/routes/finance';
import { useCategoryTotals } from '@/hooks/queries/finance';
import { CATEGORY_ICONS } from './category-icons';
import { SignedAmount } from './SignedAmount';

interface CategorySectionProps {
  scope: ReportScope;
  month: string;
  /** Omitted for an investor, who cannot read the entries. */
  onCategoryPress?(total: CategoryTotal): void;
}

export function CategorySection({ scope, month, onCategoryPress }: CategorySectionProps): ReactElement {
  const { t } = useTranslation();
  const query = useCategoryTotals({ ...scope, month });
  return (
    <Section title={t('finance.byCategory')}>
      <QueryView query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map((total) => (
              <ListRow
                key={`${total.kind}:${total.category}`}
                icon={CATEGORY_ICONS[total.category]}
                title={t(`finance.categories.${total.category}`)}
                subtitle={total.entryCount !== null && t('finance.entryCount', { count: total.entryCount })}
                trailing={<SignedAmount entry={total} />}
                onPress={onCategoryPress && (() => onCategoryPress(total))}
              />
            ))}
            {items.length === 0 && <EmptyState icon={ReceiptText} title={t('finance.emptyMonth')} />}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
