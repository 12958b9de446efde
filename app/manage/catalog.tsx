import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SERVICE_ICONS } from '@/components/booking/ServiceRow';
import { Icon } from '@/components/ui/icon';
import { SearchInput } from '@/components/ui/input';
import { ListRow } from '@/components/ui/list-row';
import { ListScreen } from '@/components/ui/list-screen';
import { PagedList } from '@/components/ui/paged-list';
import { Pill } from '@/components/ui/pill';
import { RemoteImage } from '@/components/ui/remote-image';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import type { Product, Service } from '@/contract/routes/catalog';
import { formatVnd } from '@/contract/rules/money';
import { matchesSearch } from '@/contract/rules/text';
import { useServices } from '@/hooks/queries/catalog';
import { useProducts } from '@/hooks/queries/products';
import { useSearchText } from '@/hooks/useSearchText';
import { joinDetails } from '@/lib/format';
import type { ScreenProps } from '@/lib/navigation';

const SECTIONS = {
  services: { editor: 'EditService', addKey: 'addService', emptyKey: 'noServices' },
  products: { editor: 'EditProduct', addKey: 'addProduct', emptyKey: 'noProducts' },
} as const;

function CatalogItemRow({ item, onPress }: { item: Service | Product; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const isService = 'durationMin' in item;
  const placeholder = isService ? <Icon icon={SERVICE_ICONS[item.category]} color="link" /> : undefined;
  const leadingPill = item.leading ? <Pill tone="link" label={t('headOffice.catalog.leading')} /> : undefined;
  return (
    <ListRow
      leading={<RemoteImage url={item.imageUrl} className="h-11 w-11 rounded-xl" placeholder={placeholder} />}
      title={item.name}
      subtitle={joinDetails(
        isService ? t('common.minutes', { count: item.durationMin }) : item.category,
        formatVnd(item.priceVnd),
      )}
      trailing={item.active ? leadingPill : <Pill tone="muted" label={t('headOffice.inactive')} />}
      onPress={onPress}
    />
  );
}

export function CatalogScreen({ navigation }: ScreenProps<'Catalog'>): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<keyof typeof SECTIONS>('services');
  const { q, inputProps } = useSearchText();
  const services = useServices({ includeInactive: true });
  const products = useProducts(section === 'products' ? { includeInactive: true, q } : null);
  const matchingServices = {
    ...services,
    data: services.data?.filter(({ name }) => matchesSearch(name, q ?? '')),
  };
  const { editor, addKey, emptyKey } = SECTIONS[section];

  return (
    <ListScreen
      title={t('headOffice.catalog.title')}
      addLabel={t(`headOffice.catalog.${addKey}`)}
      onAdd={() => navigation.navigate(editor)}
    >
      <View className="gap-3 px-4 pb-3">
        <SegmentedTabs
          options={[
            { value: 'services', label: t('headOffice.catalog.services') },
            { value: 'products', label: t('headOffice.catalog.products') },
          ]}
          value={section}
          onChange={setSection}
        />
        <SearchInput label={t('common.search')} {...inputProps} />
      </View>
      <PagedList<Service | Product>
        key={section}
        query={section === 'services' ? matchingServices : products}
        renderItem={(item) => (
          <CatalogItemRow item={item} onPress={() => navigation.navigate(editor, { id: item.id })} />
        )}
        empty={{
          icon: BookOpen,
          title: q ? t('common.noMatches') : t(`headOffice.catalog.${emptyKey}`),
          description: t('headOffice.catalog.emptyHint'),
        }}
      />
    </ListScreen>
  );
}
