import { deviceStorage } from './storage/plain';

const OFFSET_KEY = 'clock-offset';
// Smaller differences are network delay, and following them would make countdowns stutter.
const TOLERANCE_MS = 2000;

let offset = 0;

/** The time by the server's clock, which deadlines are counted on whatever the phone's says. */
export function serverNow(): Date {
  return new Date(Date.now() + offset);
}

export function noteServerTime(serverTime: number): void {
  const measured = serverTime - Date.now();
  if (Math.abs(measured - offset) < TOLERANCE_MS) return;
  offset = measured;
  void deviceStorage.set(OFFSET_KEY, offset);
}

export async function restoreClock(): Promise<void> {
  offset = (await deviceStorage.get<number>(OFFSET_KEY)) ?? 0;
}
