import type { ReactNode } from 'react';
import { Modal, Portal } from 'react-native-paper';

import { Announced } from '@/components/announced';
import { layout } from '@/components/layout';
import { Meter } from '@/components/meter';
import { Panel } from '@/components/panel';
import { Txt } from '@/components/txt';
import { useLocale } from '@/i18n/use-locale';

import type { Headway } from './use-errand';

export function HeadwayDialog({ title, fraction }: Headway): ReactNode {
  const { percent } = useLocale();
  const done = Math.round(100 * fraction);
  return (
    <Portal>
      <Modal visible dismissable={false} contentContainerStyle={[layout.column, { boxShadow: 'none' }]}>
        <Panel>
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
            <Txt variant="label" style={layout.shrink}>
              {title}
            </Txt>
            <Txt color="muted">{percent(done)}</Txt>
          </Announced>
          <Meter fraction={fraction} />
        </Panel>
      </Modal>
    </Portal>
  );
}
