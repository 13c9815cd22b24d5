import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { noteServerTime } from '@/services/clock';
import { Countdown } from './Countdown';

const NOON = Date.parse('2027-07-10T12:00:00Z');
const dueIn = (seconds: number) => ({
  deadlineAt: new Date(NOON + seconds * 1000).toISOString(),
  deadlineEstimated: false,
});
const pass = (seconds: number) => act(() => jest.advanceTimersByTime(seconds * 1000));

beforeEach(() => {
  jest.useFakeTimers({ now: NOON });
  noteServerTime(NOON);
});
afterEach(() => jest.useRealTimers());

it('counts down in seconds and then says how long the order is overdue', () => {
  render(<Countdown order={dueIn(61)} />);
  screen.getByText('Urgent · 1m 01s');
  pass(2);
  screen.getByText('Urgent · 59s');
  pass(59 + 12 * 60);
  expect(screen.getByText('Overdue 12m')).toBeTruthy();
});

it('labels a deadline that the marketplace did not give', () => {
  render(<Countdown order={{ ...dueIn(52 * 3600), deadlineEstimated: true }} />);
  expect(screen.getByText('2d 4h (est.)')).toBeTruthy();
});

it('drives every countdown from one timer, and redraws none whose words have not changed', async () => {
  const intervals = jest.spyOn(globalThis, 'setInterval');
  const drawn = jest.fn();
  render(
    <Profiler id="rows" onRender={drawn}>
      <Countdown order={dueIn(3 * 3600 + 50)} />
      <Countdown order={dueIn(4 * 3600 + 50)} />
    </Profiler>,
  );
  await act(async () => {});
  drawn.mockClear();
  pass(30);
  expect([intervals.mock.calls.length, drawn.mock.calls.length]).toEqual([1, 0]);
  pass(30);
  expect(drawn).toHaveBeenCalledTimes(1);
  intervals.mockRestore();
});

it('is right the moment the app wakes, by the server’s clock', () => {
  const listeners: ((state: AppStateStatus) => void)[] = [];
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove: () => {} };
  });
  jest.setSystemTime(NOON - 3_600_000);
  noteServerTime(NOON);
  render(<Countdown order={dueIn(5 * 3600)} />);
  screen.getByText('Soon · 5h 0m');

  jest.setSystemTime(Date.now() + 4.5 * 3_600_000);
  act(() => listeners.forEach((listener) => listener('active')));
  expect(screen.getByText('Urgent · 30m 00s')).toBeTruthy();
});
