import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Languages from 'lucide-react-native/icons/languages';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Shuffle from 'lucide-react-native/icons/shuffle';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Zap from 'lucide-react-native/icons/zap';

import type { CategoryId } from '@/rules/categories';

export const CATEGORY_ICONS: Record<CategoryId, LucideIcon> = {
  memory: Grid,
  logic: ListOrdered,
  attention: ScanEye,
  speed: Zap,
  numeric: Calculator,
  language: Languages,
  patterns: TrendingUp,
  flexibility: Shuffle,
};
