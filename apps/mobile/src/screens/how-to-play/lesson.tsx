import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { layout } from '@/components/layout';
import { Page } from '@/components/page';
import { TopBar } from '@/components/top-bar';
import { Text } from '@/components/ui/text';

import type { InCategory } from '../category-route';
import { Example } from './example';

/** A game's rule and an example to try, with `action` one tap away throughout. */
export function Lesson({ categoryId, action }: InCategory & { action: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [examplesDone, setExamplesDone] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const focused = useIsFocused();
  return (
    <Page scrollRef={scroller} alwaysPinned footer={action}>
      <TopBar>
        <Text role="heading" variant="heading" maxScale={1.2} style={layout.fill}>
          {t(`categories.${categoryId}.name`)}
        </Text>
      </TopBar>
      <Text>{t(`categories.${categoryId}.rule`)}</Text>
      {focused && (
        <Example
          key={examplesDone}
          categoryId={categoryId}
          serial={examplesDone}
          bringIntoView={() => scroller.current?.scrollToEnd({ animated: false })}
          onAnother={() => setExamplesDone(examplesDone + 1)}
        />
      )}
    </Page>
  );
}
