import BanknoteIcon from 'lucide-react-native/icons/banknote';
import BedDoubleIcon from 'lucide-react-native/icons/bed-double';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import PackageIcon from 'lucide-react-native/icons/package';
import PlaneIcon from 'lucide-react-native/icons/plane';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import StoreIcon from 'lucide-react-native/icons/store';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import WalletIcon from 'lucide-react-native/icons/wallet';

import type { IconStyle } from '@/components/ui';
import type { ExpenseCategory } from '@/types/expense';
import type { PaymentMethod } from '@/types/sale';

export const METHOD_STYLES: Record<PaymentMethod, Required<IconStyle>> = {
  cash: { icon: BanknoteIcon, color: 'category-1' },
  card: { icon: CreditCardIcon, color: 'category-2' },
  other: { icon: WalletIcon, color: 'category-4' },
};

export const CATEGORY_STYLES: Record<ExpenseCategory, Required<IconStyle>> = {
  travel: { icon: PlaneIcon, color: 'category-2' },
  lodging: { icon: BedDoubleIcon, color: 'category-4' },
  food: { icon: UtensilsIcon, color: 'category-3' },
  booth: { icon: StoreIcon, color: 'category-1' },
  supplies: { icon: PackageIcon, color: 'category-5' },
  other: { icon: ReceiptIcon, color: 'category-6' },
};
