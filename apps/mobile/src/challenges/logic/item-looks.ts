import Apple from 'lucide-react-native/icons/apple';
import Bird from 'lucide-react-native/icons/bird';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cat from 'lucide-react-native/icons/cat';
import Cloud from 'lucide-react-native/icons/cloud';
import Crown from 'lucide-react-native/icons/crown';
import Fish from 'lucide-react-native/icons/fish';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';

import type { ItemId } from './items';

export const ITEM_LOOKS = {
  sun: { icon: Sun, color: 'patterns' },
  star: { icon: Star, color: 'patterns' },
  leaf: { icon: Leaf, color: 'numeric' },
  tree: { icon: TreeDeciduous, color: 'numeric' },
  fish: { icon: Fish, color: 'speed' },
  cloud: { icon: Cloud, color: 'speed' },
  boat: { icon: Sailboat, color: 'memory' },
  book: { icon: BookOpen, color: 'memory' },
  heart: { icon: Heart, color: 'language' },
  apple: { icon: Apple, color: 'language' },
  cat: { icon: Cat, color: 'attention' },
  house: { icon: House, color: 'attention' },
  moon: { icon: Moon, color: 'flexibility' },
  crown: { icon: Crown, color: 'flexibility' },
  bird: { icon: Bird, color: 'logic' },
  flag: { icon: Flag, color: 'logic' },
} as const satisfies Record<ItemId, unknown>;
