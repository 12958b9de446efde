import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';
import type { FinanceCategory } from '@/contract/routes/finance';

export const CATEGORY_ICONS: Record<FinanceCategory, LucideIcon> = {
  service: Sparkles,
  product: ShoppingBag,
  expired_course: Hourglass,
  stock: Package,
  payroll: Wallet,
  royalty: Handshake,
  rent: Building,
  utilities: Zap,
  marketing: Megaphone,
  insurance_and_tax: Landmark,
  other: ReceiptText,
};
