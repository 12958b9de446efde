import { useNavigation } from '@react-navigation/native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import FileUp from 'lucide-react-native/icons/file-up';
import Handshake from 'lucide-react-native/icons/handshake';
import Layers from 'lucide-react-native/icons/layers';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

const SHORTCUT_ICONS = {
  FrontDesk: ScanLine,
  OrderQueue: Truck,
  ManageNews: Megaphone,
  Rota: CalendarClock,
  Closures: DoorClosed,
  Import: FileUp,
  AuditLog: ScrollText,
  Catalog: BookOpen,
  Branches: Store,
  Roles: ShieldCheck,
  Promotions: BadgePercent,
  CoursePlans: Layers,
  Holidays: PartyPopper,
  FranchiseTerms: Handshake,
};

type ShortcutScreen = keyof typeof SHORTCUT_ICONS;

interface ShortcutGridProps {
  screens: readonly ShortcutScreen[];
  columnCount?: 3 | 4;
  /** How many records await action on a screen. */
  badgeCounts?: Partial<Record<ShortcutScreen, number>>;
}

/** Tiles that each open a screen. */
export function ShortcutGrid({
  screens,
  columnCount = 4,
  badgeCounts = {},
}: ShortcutGridProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {screens.map((screen) => (
        <Pressable
          key={screen}
          role="button"
          onPress={() => navigation.navigate(screen)}
          className={cn('p-1 active:opacity-70', columnCount === 3 ? 'w-1/3' : 'w-1/4')}
        >
          <Card className="grow items-center gap-2 px-0.5 py-3.5">
            <Icon icon={SHORTCUT_ICONS[screen]} color="link" size={24} />
            <Text variant="small" tone="main" maxFontSizeMultiplier={1.3} className="text-center">
              {t(`dashboard.shortcuts.${screen}`)}
            </Text>
            {badgeCounts[screen] ? <CountBadge text={String(badgeCounts[screen])} /> : null}
          </Card>
        </Pressable>
      ))}
    </View>
  );
}
