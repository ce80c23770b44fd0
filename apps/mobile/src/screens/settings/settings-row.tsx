import type { ComponentProps, ReactNode } from 'react';

import { IconTile, type IconSource } from '@/components/ui/icon';
import { RowCard } from '@/components/ui/row-card';
import type { ColorName } from '@/theme/tokens';

interface SettingsRowProps extends Omit<ComponentProps<typeof RowCard>, 'picture'> {
  icon: IconSource;
  color?: ColorName;
}

export function SettingsRow({ icon, color, ...props }: SettingsRowProps): ReactNode {
  return <RowCard {...props} picture={<IconTile icon={icon} color={color} />} />;
}
