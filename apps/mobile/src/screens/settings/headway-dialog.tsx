import type { ReactNode } from 'react';
import { Modal, Portal } from 'react-native-paper';

import { Announced } from '@/components/announced';
import { layout } from '@/components/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';

import type { Headway } from './use-errand';

export function HeadwayDialog({ title, fraction }: Headway): ReactNode {
  const { percent } = useLocale();
  const done = Math.round(100 * fraction);
  return (
    <Portal>
      <Modal visible dismissable={false} contentContainerStyle={[layout.column, { boxShadow: 'none' }]}>
        <Card>
          <Announced
            message={title}
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuenow={done}
            aria-valuemin={0}
            aria-valuemax={100}
            style={layout.spread}
          >
            <Text variant="label" style={layout.shrink}>
              {title}
            </Text>
            <Text color="muted">{percent(done)}</Text>
          </Announced>
          <ProgressBar fraction={fraction} />
        </Card>
      </Modal>
    </Portal>
  );
}
