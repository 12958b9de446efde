import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabScreen } from '@/components/shell/TabScreen';
import { CartButton } from '@/components/shop/CartButton';
import { ProductCard } from '@/components/shop/ProductCard';
import { IconButton } from '@/components/ui/button';
import { SearchInput } from '@/components/ui/input';
import { PagedList } from '@/components/ui/paged-list';
import { Section } from '@/components/ui/section';
import { OptionSheet } from '@/components/ui/select';
import { SELECTED_SURFACE } from '@/components/ui/tone';
import { useProductCategories, useProducts } from '@/hooks/queries/products';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsWide } from '@/hooks/useIsWide';
import { useSearchText } from '@/hooks/useSearchText';
import { cn } from '@/lib/cn';

export function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { q, inputProps } = useSearchText();
  const [category, setCategory] = useState<string>();
  const categorySheet = useDisclosure();
  const categories = useProductCategories({}).data ?? [];
  const categoryOptions = categories.map(({ name, productCount }) => ({
    value: name,
    label: name,
    description: t('shop.productCount', { count: productCount }),
  }));

  function clearFilters(): void {
    inputProps.onChangeText('');
    setCategory(undefined);
  }
  const emptyTexts =
    q || category
      ? { title: t('common.noMatches'), action: { label: t('shop.clearFilters'), onPress: clearFilters } }
      : { title: t('shop.noProducts'), description: t('shop.noProductsHint') };

  return (
    <TabScreen title={t('common.tabs.Shop')} actions={<CartButton />} isScrollable={false}>
      <View className="flex-row gap-2 px-4 pb-3">
        <SearchInput label={t('shop.searchProducts')} className="flex-1" {...inputProps} />
        <IconButton
          icon={SlidersHorizontal}
          label={t('shop.category')}
          onPress={categorySheet.open}
          className={cn('h-12 w-12 border border-input', category && SELECTED_SURFACE)}
        />
      </View>
      <PagedList
        query={useProducts({ q, category })}
        columnCount={isWide ? 4 : 2}
        header={
          category ? (
            <Section
              title={category}
              action={{ label: t('common.seeAll'), onPress: () => setCategory(undefined) }}
            />
          ) : null
        }
        renderItem={(product) => <ProductCard product={product} />}
        empty={{ icon: ShoppingBag, ...emptyTexts }}
      />
      {categorySheet.isOpen && (
        <OptionSheet<string | undefined>
          label={t('shop.category')}
          options={[{ value: undefined, label: t('shop.allCategories') }, ...categoryOptions]}
          value={category}
          onChange={setCategory}
          onClose={categorySheet.close}
        />
      )}
    </TabScreen>
  );
}
