import { createAudioPlayer } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Appear } from './components/appear';
import { runWhenIdle } from './components/idle';
import { layout } from './components/layout';

function listLoadSteps(): (() => unknown)[] {
  const sourceModules = require.context(
    '.',
    true,
    /^\.\/(app|challenges|components|modes|rules|runner|screens|services)\/(?!.*__tests__)[^.]+\.tsx?$/,
  );
  return [
    ...sourceModules.keys().map((path) => () => sourceModules(path)),
    // With inline requires, a library is evaluated when one of its exports is first read.
    () => [createAudioPlayer, useKeepAwake, router, AccessibilityInfo],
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
  // Reanimated evaluates more than half of its modules when the first animated view mounts.
  return isLoaded && <Appear style={layout.hidden} />;
}
