import Layers from 'lucide-react-native/icons/layers';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SearchInput } from '@/components/ui/input';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { RemoteImage } from '@/components/ui/remote-image';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { Sheet } from '@/components/ui/sheet';
import { applyDiscount, formatVnd } from '@/contract/rules/money';
import { useCoursePlans } from '@/hooks/queries/courses';
import { useProducts } from '@/hooks/queries/products';
import { useSearchText } from '@/hooks/useSearchText';
import { joinDetails } from '@/lib/format';
import { addItem, type BillDraftProps, type DraftItem } from '@/lib/till/bill-draft';

const PRODUCT_PAGE_SIZE = 20;

interface ItemListProps {
  onSelect(item: Omit<DraftItem, 'qty'>): void;
}

function ProductList({ branchId, onSelect }: ItemListProps & { branchId: string }): ReactElement {
  const { t } = useTranslation();
  const search = useSearchText();
  const query = useProducts({ branchId, q: search.q, limit: PRODUCT_PAGE_SIZE });
  return (
    <>
      <SearchInput label={t('common.search')} {...search.inputProps} />
      <QueryView query={query} empty={{ icon: Package, title: t('common.noMatches') }}>
        {(products) => (
          <RowGroup className="bg-page">
            {products.map(({ id, name, imageUrl, priceVnd, discountPct }) => {
              const unitPriceVnd = applyDiscount(priceVnd, discountPct);
              const placeholder = <Icon icon={Package} color="link" />;
              return (
                <ListRow
                  key={id}
                  leading={
                    <RemoteImage url={imageUrl} className="h-11 w-11 rounded-xl" placeholder={placeholder} />
                  }
                  title={name}
                  subtitle={formatVnd(unitPriceVnd)}
                  trailing={<Icon icon={Plus} color="link" />}
                  onPress={() => onSelect({ kind: 'product', id, name, unitPriceVnd })}
                />
              );
            })}
          </RowGroup>
        )}
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="outline"
          label={t('till.moreProducts')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

function CoursePlanList({ onSelect }: ItemListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useCoursePlans({})} empty={{ icon: Layers, title: t('till.noCoursePlans') }}>
      {(plans) => (
        <RowGroup className="bg-page">
          {plans.map(({ id, name, sessions, priceVnd }) => (
            <ListRow
              key={id}
              icon={Layers}
              title={name}
              subtitle={joinDetails(t('till.sessionCount', { count: sessions }), formatVnd(priceVnd))}
              trailing={<Icon icon={Plus} color="link" />}
              onPress={() => onSelect({ kind: 'course', id, name, unitPriceVnd: priceVnd })}
            />
          ))}
        </RowGroup>
      )}
    </QueryView>
  );
}

export function AddItemSheet({
  branchId,
  draft,
  onDraftChange,
  onClose,
}: BillDraftProps & { branchId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<DraftItem['kind']>('product');

  function selectItem(item: Omit<DraftItem, 'qty'>): void {
    onDraftChange(addItem(draft, item));
    onClose();
  }
  return (
    <Sheet title={t('till.addItemTitle')} isTall onClose={onClose}>
      <SegmentedTabs
        options={[
          { value: 'product', label: t('till.products') },
          { value: 'course', label: t('till.courses') },
        ]}
        value={kind}
        onChange={setKind}
      />
      {kind === 'product' ? (
        <ProductList branchId={branchId} onSelect={selectItem} />
      ) : (
        <CoursePlanList onSelect={selectItem} />
      )}
    </Sheet>
  );
}
