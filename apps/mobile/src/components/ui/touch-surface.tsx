import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../layout';
import { getSurfaceEventProps } from './touch-events';
import { TouchTracker } from './touch-tracker';

const TouchTrackerContext = createContext(new TouchTracker());

export function useTouchTracker(): TouchTracker {
  return use(TouchTrackerContext);
}

/** Wraps the whole app, so that it receives every finger whichever view the first one landed on. */
export function TouchSurface({ children }: { children: ReactNode }): ReactNode {
  const [tracker] = useState(() => new TouchTracker());
  return (
    <TouchTrackerContext value={tracker}>
      <View style={layout.fill} {...getSurfaceEventProps(tracker)}>
        {children}
      </View>
    </TouchTrackerContext>
  );
}
