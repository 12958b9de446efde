import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import type { StockLevel } from '@/contract/routes/stock';
import { type ManualMoveType, StockMoveSheet } from './StockMoveSheet';

const ACTIONS = [
  { type: 'in', icon: Plus, variant: 'primary' },
  { type: 'out', icon: Minus, variant: 'outline' },
  { type: 'transfer', icon: ArrowLeftRight, variant: 'outline' },
  { type: 'stocktake', icon: ClipboardCheck, variant: 'outline' },
] as const;

export function StockActionsSection({ level }: { level: StockLevel }): ReactElement {
  const { t } = useTranslation();
  const [openMoveType, setOpenMoveType] = useState<ManualMoveType | null>(null);
  return (
    <View className="flex-row flex-wrap gap-3">
      {ACTIONS.map(({ type, icon, variant }) => (
        <Button
          key={type}
          icon={icon}
          variant={variant}
          label={t(`inventory.actions.${type}`)}
          onPress={() => setOpenMoveType(type)}
          className="grow basis-2/5"
        />
      ))}
      {openMoveType && (
        <StockMoveSheet type={openMoveType} level={level} onClose={() => setOpenMoveType(null)} />
      )}
    </View>
  );
}
