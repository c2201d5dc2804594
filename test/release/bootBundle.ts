import { readFileSync } from 'node:fs';
import vm from 'node:vm';
import { createFabric } from './fakeFabric';
import { idle, nativeModulesOf } from './fakeModules';

/** What Node's engine has and a phone's lacks. */
const AS_HERMES = `
  for (const name of ['toSorted', 'toReversed', 'toSpliced']) delete Array.prototype[name];
  delete Object.groupBy; delete Map.groupBy; delete Intl.PluralRules; delete globalThis.Iterator;`;

/** React Native does without these where they are missing, but can't with one that only pretends. */
const ABSENT = /^Native(Performance|IdleCallbacks)|^UIManager$/;

/** Runs a release bundle as a phone would, with no window yet. */
export function bootBundle(os, storage, heldLinks) {
  const phone = {
    os,
    storage,
    heldLinks,
    reminders: new Map(),
    spoken: [],
    printed: [],
    shared: [],
    errors: [],
  };
  const modules = nativeModulesOf(phone);
  const fabric = createFabric();
  const callable = {};
  const timers = [];
  const tracked =
    start =>
    (...args) =>
      timers[timers.push(Number(start(...args))) - 1];
  const nativeObject = () => new Proxy({}, { get: () => () => idle() });

  const context = vm.createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, make) => (callable[name] = make),
    nativeModuleProxy: new Proxy(
      {},
      {
        get: (_, name) =>
          ABSENT.test(String(name)) ? null : idle(modules[name]),
      },
    ),
    nativeFabricUIManager: fabric.manager,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    __workletsModuleProxy: nativeObject(),
    __reanimatedModuleProxy: nativeObject(),
    HermesInternal: { hasPromise: () => true, useEngineQueue: () => true },
    nativeLoggingHook: (message, level) =>
      level >= 3 && phone.errors.push(message),
    nativePerformanceNow: () => performance.now(),
    setTimeout: tracked(setTimeout),
    setInterval: tracked(setInterval),
    requestAnimationFrame: tracked(draw =>
      setTimeout(() => draw(performance.now()), 16),
    ),
    cancelAnimationFrame: clearTimeout,
    clearTimeout,
    clearInterval,
    TextEncoder,
  });
  vm.runInContext(AS_HERMES, context);
  vm.runInContext(readFileSync(`build/bundles/${os}.js`, 'utf8'), context, {
    filename: os,
  });

  return Object.assign(phone, {
    screen: fabric,
    openWindow: () =>
      context.RN$AppRegistry.runApplication('Fourline', {
        rootTag: 11,
        initialProps: {},
        fabric: true,
      }),
    emit: event => callable.RCTDeviceEventEmitter().emit(event),
    switchOff: () => timers.forEach(timer => clearTimeout(timer)),
  });
}
