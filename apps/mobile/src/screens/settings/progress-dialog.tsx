import type { ReactNode } from 'react';

import { Announced } from '@/components/announced';
import { layout } from '@/components/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Card } from '@/components/ui/card';
import { DialogOverlay } from '@/components/ui/dialog';
import { Portal } from '@/components/ui/portal';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';

import type { TaskProgress } from './use-async-task';

export function ProgressDialog({ title, fraction }: TaskProgress): ReactNode {
  const { percent } = useLocale();
  const percentage = Math.round(100 * fraction);
  return (
    <Portal>
      <DialogOverlay>
        <Card>
          <Announced
            message={title}
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuenow={percentage}
            aria-valuemin={0}
            aria-valuemax={100}
            style={layout.spread}
          >
            <Text variant="label" style={layout.shrink}>
              {title}
            </Text>
            <Text color="muted">{percent(percentage)}</Text>
          </Announced>
          <ProgressBar fraction={fraction} />
        </Card>
      </DialogOverlay>
    </Portal>
  );
}
