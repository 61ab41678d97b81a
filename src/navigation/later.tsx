/** Keeps the code of the other screens from running before the first is shown. */
import { memoize } from 'es-toolkit/function';
import { Suspense, use, type ComponentType } from 'react';
import { onceResolved } from '../lib/memoize';

type Screens = typeof import('./laterScreens');

let screens: Screens | undefined;

export const loadLaterScreens = onceResolved(
  async () => (screens = await import('./laterScreens')),
);

/** Unlike `lazy`, it does not suspend once the code has been loaded. */
export const later = memoize((name: keyof Screens) => {
  function Loaded(props: object) {
    const Screen = (screens ?? use(loadLaterScreens()))[name] as ComponentType;
    return <Screen {...props} />;
  }
  return (props: object) => (
    <Suspense>
      <Loaded {...props} />
    </Suspense>
  );
}) as <Name extends keyof Screens>(name: Name) => Screens[Name];
