import PackageSearch from 'lucide-react-native/icons/package-search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchSubtitle } from '@/components/branches/BranchSubtitle';
import { StocktakeReviewSheet } from '@/components/inventory/StocktakeReviewSheet';
import { StocktakeRow } from '@/components/inventory/StocktakeRow';
import { Button } from '@/components/ui/button';
import { SearchInput } from '@/components/ui/input';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { matchesSearch } from '@/contract/rules/text';
import { useAllStockLevels, useCreateStocktake } from '@/hooks/queries/stock';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useGoBack } from '@/hooks/useGoBack';
import type { ScreenProps } from '@/lib/navigation';

export function StocktakeScreen({ route }: ScreenProps<'Stocktake'>): ReactElement {
  const { t } = useTranslation();
  const { branchId } = route.params;
  const goBack = useGoBack();
  const reviewSheet = useDisclosure();
  const levelsQuery = useAllStockLevels({ branchId });
  const createStocktake = useCreateStocktake();
  const [searchText, setSearchText] = useState('');
  const [countsByProductId, setCountsByProductId] = useState<Record<string, number | null>>({});

  const matchingLevels = levelsQuery.data?.filter((level) => matchesSearch(level.name, searchText));
  const countedLevels = (levelsQuery.data ?? []).flatMap((level) => {
    const count = countsByProductId[level.productId] ?? null;
    return count === null ? [] : [{ ...level, count }];
  });

  return (
    <Screen
      title={t('inventory.stocktake.title')}
      subtitle={<BranchSubtitle fixedBranchId={branchId} />}
      isScrollable={false}
      footer={
        <Button
          label={t('inventory.stocktake.review', { count: countedLevels.length })}
          isDisabled={countedLevels.length === 0}
          onPress={reviewSheet.open}
        />
      }
    >
      <PagedList
        query={{ ...levelsQuery, data: matchingLevels }}
        header={
          <>
            <Text variant="caption">{t('inventory.stocktake.hint')}</Text>
            <SearchInput label={t('inventory.search')} value={searchText} onChangeText={setSearchText} />
          </>
        }
        renderItem={(level) => (
          <StocktakeRow
            level={level}
            count={countsByProductId[level.productId] ?? null}
            onChange={(count) => setCountsByProductId((counts) => ({ ...counts, [level.productId]: count }))}
          />
        )}
        empty={{ icon: PackageSearch, title: t(searchText ? 'common.noMatches' : 'inventory.empty') }}
      />
      <UnsavedChangesGuard hasUnsavedChanges={countedLevels.length > 0 && !createStocktake.isSuccess} />
      {reviewSheet.isOpen && (
        <StocktakeReviewSheet
          branchId={branchId}
          countedLevels={countedLevels}
          mutation={createStocktake}
          onClose={createStocktake.isSuccess ? goBack : reviewSheet.close}
        />
      )}
    </Screen>
  );
}
