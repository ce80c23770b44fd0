import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Announced } from '@/components/announced';
import { Appear } from '@/components/appear';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { getCoverBackground } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { CategoryId } from '@/rules/categories';
import { radius, space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import type { Run } from './run';
import { useRunState } from './use-run';

/** One line about the run, such as its time limit. */
export interface CountdownFact {
  icon: LucideIcon;
  text: string;
}

interface CountdownProps {
  categoryId: CategoryId;
  run: Run;
  title: string;
  facts: CountdownFact[];
}

export function CountdownScene({ categoryId, run, title, facts }: CountdownProps): ReactNode {
  const seconds = useRunState(run, (state) => state.countdownSeconds);
  const { isCompact, sizeScale } = useWindowClass();
  const size = (isCompact ? 88 : 136) * sizeScale;
  const discStyle = { width: size, height: size, borderRadius: radius.pill };
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[layout.grow, layout.centered, layout.column, styles.content]}
    >
      <Announced testID="countdown" message={String(seconds)}>
        <Appear
          key={seconds}
          fromScale={0.7}
          fromOpacity={1}
          style={[layout.centered, discStyle, getCoverBackground(categoryId)]}
        >
          <Text variant="hero" color="onCover">
            {seconds}
          </Text>
        </Appear>
      </Announced>
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center" maxScale={1.2}>
        {title}
      </Text>
      <Card style={styles.facts}>
        {facts.map(({ icon, text }) => (
          <View key={text} style={layout.row}>
            <Icon icon={icon} color={categoryId} />
            <Text maxScale={1.4} style={layout.shrink}>
              {text}
            </Text>
          </View>
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingBottom: 2 * space.xl },
  facts: { maxWidth: '100%' },
});
