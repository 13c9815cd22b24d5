import { AppState } from 'react-native';

const listeners = new Set<() => void>();
let stop = (): void => {};

/** The one timer behind every countdown. It runs only while something listens. */
export function onEachSecond(listener: () => void): () => void {
  if (listeners.size === 0) stop = start();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stop();
  };
}

function start(): () => void {
  const tick = (): void => listeners.forEach((listener) => listener());
  const timer = setInterval(tick, 1000);
  // Timers sleep in the background, so waking must not wait for the next one.
  const waking = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}
