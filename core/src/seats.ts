/** Adjacent seats, both ends included. */
export type SeatRun = [from: number, to: number];

/**
 * The seats an order takes, or null if they are gone. Seats that the marketplace named are taken as named. Otherwise
 * the order gets the low end of the shortest run that fits, which keeps long runs for large parties.
 */
export function allocateSeats(free: readonly SeatRun[], quantity: number, named: readonly number[]): number[] | null {
  if (named.length > 0) {
    const seats = [...new Set(named)].sort((a, b) => a - b);
    const allFree = seats.every((seat) => free.some(([from, to]) => from <= seat && seat <= to));
    return allFree && seats.length === quantity ? seats : null;
  }
  const [fitting] = free.filter((run) => runLength(run) >= quantity).sort((a, b) => runLength(a) - runLength(b));
  if (fitting) return seatsOf([[fitting[0], fitting[0] + quantity - 1]]);
  const scattered = seatsOf(free).slice(0, quantity);
  return scattered.length === quantity ? scattered : null;
}

export function runLength([from, to]: SeatRun): number {
  return to - from + 1;
}

export function longestRun(runs: readonly SeatRun[]): SeatRun | null {
  return runs.reduce<SeatRun | null>((best, run) => (best && runLength(best) >= runLength(run) ? best : run), null);
}

export function runsOf(seats: readonly number[]): SeatRun[] {
  const runs: SeatRun[] = [];
  for (const seat of [...seats].sort((a, b) => a - b)) {
    const last = runs.at(-1);
    if (last && last[1] === seat - 1) last[1] = seat;
    else runs.push([seat, seat]);
  }
  return runs;
}

export function seatsOf(runs: readonly SeatRun[]): number[] {
  return runs.flatMap((run) => Array.from({ length: runLength(run) }, (_, index) => run[0] + index));
}

export function runsWithout(runs: readonly SeatRun[], taken: readonly number[]): SeatRun[] {
  return runsOf(taken).reduce<SeatRun[]>(
    (left, [takenFrom, takenTo]) =>
      left
        .flatMap(([from, to]): SeatRun[] => [
          [from, Math.min(to, takenFrom - 1)],
          [Math.max(from, takenTo + 1), to],
        ])
        .filter((run) => runLength(run) > 0),
    [...runs],
  );
}

/** "1–3, 7" */
export function formatSeats(seats: readonly number[]): string {
  return runsOf(seats)
    .map(([from, to]) => (from === to ? `${from}` : `${from}–${to}`))
    .join(', ');
}

/** The form in which two section, row or price-level names are compared. */
export function placeKey(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}
