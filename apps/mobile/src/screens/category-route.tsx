import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { CATEGORY_IDS, type CategoryId } from '@/rules/categories';

import { NotFound } from './problem/not-found';

export interface InCategory {
  categoryId: CategoryId;
}

/** Hands a screen the category in its address, or shows that there is no such category. */
export function categoryRoute(Screen: ComponentType<InCategory>): ComponentType {
  return function CategoryRoute(): ReactNode {
    const { id } = useLocalSearchParams();
    const categoryId = CATEGORY_IDS.find((known) => known === id);
    return categoryId ? <Screen key={categoryId} categoryId={categoryId} /> : <NotFound />;
  };
}
