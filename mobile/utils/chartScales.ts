/** Where each bar starts and how long it is, in percent of the track. A loss runs left from the zero line. */
export function barSpans<Bar extends { value: number }>(
  bars: readonly Bar[],
): (Bar & { start: number; length: number })[] {
  const values = bars.map((bar) => bar.value);
  const low = Math.min(0, ...values);
  const range = Math.max(0, ...values) - low || 1;
  return bars.map((bar) => ({
    ...bar,
    start: (100 * (Math.min(0, bar.value) - low)) / range,
    length: (100 * Math.abs(bar.value)) / range,
  }));
}

export interface Point {
  x: number;
  y: number;
}

// The prices before the first change and after the last need some width to be seen.
const LEVEL_ENDS = 0.12;

/**
 * The corners of a line that holds each value until the next, with x and y from 0 to 1 and the highest value at y 0.
 * `opening` is the value before the first step.
 */
export function stepLine(opening: number, steps: readonly { at: number; value: number }[]): Point[] {
  const values = [opening, ...steps.map((step) => step.value)];
  const times = steps.map((step) => step.at);
  const yOf = (value: number): number => 1 - share(value, values);
  const xOf = (at: number): number => LEVEL_ENDS + share(at, times) * (1 - 2 * LEVEL_ENDS);
  const corners = steps.flatMap(({ at, value }, index) => [
    { x: xOf(at), y: yOf(values[index] ?? opening) },
    { x: xOf(at), y: yOf(value) },
  ]);
  return [{ x: 0, y: yOf(opening) }, ...corners, { x: 1, y: yOf(values.at(-1) ?? opening) }];
}

function share(value: number, among: readonly number[]): number {
  const low = Math.min(...among);
  const range = Math.max(...among) - low;
  return range === 0 ? 0.5 : (value - low) / range;
}
