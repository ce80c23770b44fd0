import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gem from 'lucide-react-native/icons/gem';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mountain from 'lucide-react-native/icons/mountain';
import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';

import type { AchievementId } from '@/rules/achievements';

export const ACHIEVEMENT_ICONS: Record<AchievementId, LucideIcon> = {
  firstSession: Footprints,
  firstPerfect: Target,
  levelFive: KeyRound,
  levelTen: Mountain,
  allCategories: LayoutGrid,
  streak3: Flame,
  streak7: CalendarCheck,
  points1k: Star,
  points10k: Gem,
  sessions50: Repeat,
  allLevels: Crown,
};
