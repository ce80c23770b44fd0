import * as v from 'valibot';

import { CATEGORY_IDS, LEVEL_NUMBERS } from '@/rules/categories';

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const levelRefFields = { categoryId: v.picklist(CATEGORY_IDS), level: v.picklist(LEVEL_NUMBERS) };
