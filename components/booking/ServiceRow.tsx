import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Flower2 from 'lucide-react-native/icons/flower-2';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RemoteImage } from '@/components/ui/remote-image';
import { Text } from '@/components/ui/text';
import type { Service } from '@/contract/routes/catalog';
import { applyDiscount, formatVnd, groupDigits } from '@/contract/rules/money';
import type { ServiceCategory } from '@/contract/service-categories';

export const SERVICE_ICONS: Record<ServiceCategory, LucideIcon> = {
  acne: ScanFace,
  whitening: Sparkles,
  hair_removal: Zap,
  facial: Droplets,
  body: HandHeart,
  other: Flower2,
};

interface ServiceRowProps {
  service: Service;
  trailing?: ReactNode;
  onPress(): void;
}

export function ServiceRow({ service, trailing, onPress }: ServiceRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, category, imageUrl, durationMin, priceVnd, discountPct } = service;
  return (
    <ListRow
      leading={
        <RemoteImage
          url={imageUrl}
          className="h-11 w-11 rounded-xl"
          placeholder={<Icon icon={SERVICE_ICONS[category]} color="link" />}
        />
      }
      title={name}
      subtitle={
        <>
          {t('common.minutes', { count: durationMin })} ·{' '}
          {discountPct > 0 && (
            <>
              <Text variant="caption" className="line-through">
                {groupDigits(priceVnd)}
              </Text>{' '}
            </>
          )}
          {formatVnd(applyDiscount(priceVnd, discountPct))}
        </>
      }
      trailing={trailing}
      onPress={onPress}
    />
  );
}
