import type { CategoryId } from '@/rules/categories';

import { attention } from './attention';
import type { Challenge } from './challenge';
import { flexibility } from './flexibility';
import { language } from './language';
import { logic } from './logic';
import { memory } from './memory';
import { numeric } from './numeric';
import { patterns } from './patterns';
import { speed } from './speed';

export const CHALLENGES: Record<CategoryId, Challenge> = {
  memory,
  logic,
  attention,
  speed,
  numeric,
  language,
  patterns,
  flexibility,
};
