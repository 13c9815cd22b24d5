import { useSyncExternalStore } from 'react';
import { serverNow } from '@/services/clock';
import { onEachSecond } from '@/services/ticker';

/** A value that depends on the server's time. The component is redrawn only when the value changes. */
export function useTicking<Value extends string | number>(read: (now: Date) => Value): Value {
  return useSyncExternalStore(onEachSecond, () => read(serverNow()));
}
