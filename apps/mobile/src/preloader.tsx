import { createAudioPlayer } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createAnimatedComponent, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnUI } from 'react-native-worklets';

import { Appear } from './components/appear';
import { runWhenIdle } from './components/idle';
import { layout } from './components/layout';
import { MARK_LOOKS } from './components/ui/choice-button';
import { Icon } from './components/ui/icon';

function listLoadSteps(): (() => unknown)[] {
  // Every source file except tests and `.web` variants.
  const sourceModules = require.context('.', true, /^(?!.*__tests__)\.[^.]+\.tsx?$/);
  return [
    // With inline requires, reading an export evaluates it. The largest libraries get their own steps.
    () => scheduleOnUI,
    () => withTiming,
    () => useAnimatedStyle,
    () => createAnimatedComponent,
    () => Path,
    () => [createAudioPlayer, useKeepAwake, router, AccessibilityInfo],
    ...sourceModules.keys().map((path) => () => sourceModules(path)),
  ];
}

/** Evaluates the modules that launch skipped, one in each idle callback, so that no tap waits for them. */
export function Preloader(): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    const steps = listLoadSteps();
    let cancelStep = runWhenIdle(runNextStep);
    function runNextStep(): void {
      steps.shift()?.();
      if (steps.length > 0) cancelStep = runWhenIdle(runNextStep);
      else setIsLoaded(true);
    }
    return () => cancelStep();
  }, []);
  // Reanimated and the SVG library finish their setup when their first views mount.
  return (
    isLoaded && (
      <Appear style={layout.hidden}>
        <Icon icon={MARK_LOOKS.right.icon} />
      </Appear>
    )
  );
}
