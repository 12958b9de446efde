import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useHandovers } from '@/hooks/queries/rota';
import { selectBranch } from '@/stores/useBranchStore';

/** Counts the appointments that need rearranging and opens their list. Renders nothing when there is none. */
export function HandoverBanner({ branchId }: { branchId: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: handovers, hasNextPage } = useHandovers({ branchId });
  if (!handovers?.length) return null;

  function openHandovers(): void {
    if (branchId) selectBranch(branchId);
    navigation.navigate('Handovers');
  }
  return (
    <Pressable
      role="button"
      onPress={openHandovers}
      className="min-h-12 flex-row items-center gap-3 rounded-xl bg-warning-deep/30 p-3 active:opacity-70"
    >
      <Icon icon={TriangleAlert} color="warning" size={18} />
      <Text variant="label" tone="warning" className="flex-1">
        {t(hasNextPage ? 'rota.handovers.bannerOverCount' : 'rota.handovers.banner', {
          count: handovers.length,
        })}
      </Text>
      <Icon icon={ChevronRight} color="warning" size={18} />
    </Pressable>
  );
}
