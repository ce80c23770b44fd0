import { act, cleanup, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { AppStore } from '@/state/store';

import { BillingStandIn } from '../billing-stand-in';
import { StandInStorage } from '../stand-in-storage';
import { createAppWrapper, createPlayerStore, type PlayerData } from './app-store';
import { emitAppState, updateDevice, type DeviceSettings } from './device';
import { getHostByTestId, listVisibleHosts, readHosts } from './host-tree';
import { ScreenDriver, type ElementQuery } from './screen-driver';
import { TouchScreen } from './touch-screen';

const DEFAULT_TIME = '2026-06-10T10:00:00+02:00';
const DOUBLE_TAP_INTERVAL_MS = 130;
const ROUTE_DIRECTORY = 'src/app';

// Loads every route now, so that compiling it doesn't count toward the timeout of the first test that opens it.
const routeModules = getMockContext(ROUTE_DIRECTORY);
routeModules.keys().forEach((path) => routeModules(path));

interface LaunchOptions extends PlayerData {
  route?: string;
  /** The seed of the first run. Later runs use `seed + 1`, `seed + 2` and so on. */
  seed?: number;
  now?: string | number;
  device?: Partial<DeviceSettings>;
  billing?: ConstructorParameters<typeof BillingStandIn>[0];
  storage?: StandInStorage;
}

/** A test id, a visible text or an element. */
type TapTarget = string | { text: string | RegExp } | ReactTestInstance;

function findTarget(target: TapTarget) {
  if (typeof target === 'string') return getHostByTestId(target);
  return 'text' in target ? screen.getByText(target.text) : target;
}

/** Drives the whole app on native component trees, with stand-in services and fake timers. */
export class AppDriver extends ScreenDriver {
  readonly touchScreen = new TouchScreen();

  constructor(
    readonly store: AppStore,
    readonly storage: StandInStorage,
    readonly billing: BillingStandIn,
  ) {
    super();
  }

  async readElements(query: ElementQuery) {
    return readHosts(query);
  }

  /** Renders after each timer, since a timer's render can start the next timer. */
  async advanceTime(durationMs: number) {
    let hasElapsed = false;
    setTimeout(() => (hasElapsed = true), durationMs);
    while (!hasElapsed) await act(async () => jest.advanceTimersToNextTimer());
  }

  /** Advances time until `text` shows, and returns its element. */
  waitForText(text: string | RegExp) {
    return this.waitUntil(() => screen.queryByText(text), undefined, `text ${text}`);
  }

  /** Returns the finger, for the other methods of `touchScreen`. */
  putFingerDown(target: TapTarget) {
    return this.touchScreen.putFingerDown(findTarget(target));
  }

  async tap(target: TapTarget) {
    await this.touchScreen.liftFinger(await this.putFingerDown(target));
  }

  /** Taps one position twice. Jest has no layout, so `secondTarget` names what is there by the second tap. */
  async doubleTap(firstTarget: TapTarget, secondTarget = firstTarget, intervalMs = DOUBLE_TAP_INTERVAL_MS) {
    const { touchScreen } = this;
    const firstFinger = await this.putFingerDown(firstTarget);
    await touchScreen.liftFinger(firstFinger);
    await this.advanceTime(intervalMs);
    await touchScreen.liftFinger(await touchScreen.putFingerDown(findTarget(secondTarget), firstFinger));
  }

  /** Android's Back. An open Modal receives it in place of `BackHandler`. */
  async pressBack() {
    const modal = listVisibleHosts().findLast(({ type }) => type === 'Modal');
    await act(async () =>
      modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
    );
  }

  async setAppState(state: Parameters<typeof emitAppState>[0]) {
    await act(async () => emitAppState(state));
  }

  async updateDevice(changes: Partial<DeviceSettings>) {
    await act(async () => updateDevice(changes));
  }

  resize(width: number, height: number) {
    return this.updateDevice({ width, height });
  }

  /** Opens `route` as a link does. */
  async openRoute(route: string) {
    await act(async () => router.navigate(route));
  }

  /** Kills the app, and launches it on the same storage. */
  relaunch(options: LaunchOptions = {}) {
    return launchApp({ storage: this.storage, now: Date.now(), ...options });
  }
}

export async function launchApp(options: LaunchOptions = {}) {
  const { route = '/', now = DEFAULT_TIME, device = {}, storage = new StandInStorage() } = options;
  let { seed = 1 } = options;
  cleanup();
  updateDevice(device);
  // Loading can yield through timers, so they advance until `renderRouter` installs a stopped clock.
  jest.useFakeTimers({ now: new Date(now), advanceTimers: 1 });

  const billing = new BillingStandIn(options.billing);
  const store = await createPlayerStore({ storage, billing, nextSeed: () => seed++ }, options);
  jest.setSystemTime(new Date(now));
  renderRouter(ROUTE_DIRECTORY, { initialUrl: route, wrapper: createAppWrapper(store) });

  const app = new AppDriver(store, storage, billing);
  await app.advanceTime(0);
  return app;
}
