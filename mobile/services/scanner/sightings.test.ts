import { createSightingFilter } from './sightings';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Plays frames 400 ms apart, as a camera reports them, and gives the codes that were let through. */
function taken(frames: string[][], busy: (frame: number) => boolean = () => false): string[] {
  const isNewTicket = createSightingFilter();
  return frames.flatMap((codes, frame) => {
    jest.advanceTimersByTime(400);
    return codes.filter((code) => isNewTicket(code, busy(frame)));
  });
}

const held = (frames: number, ...codes: string[]): string[][] => Array<string[]>(frames).fill(codes);

it('takes a ticket once however long it is held up, even if it prints two barcodes', () => {
  expect(taken(held(100, 'QR-1', 'BARS-1'))).toEqual(['QR-1']);
});

it('treats the two readings of a UPC-A code as one ticket', () => {
  expect(taken([['050000463916'], ...held(10, '0050000463916')])).toEqual(['050000463916']);
});

it('takes the next ticket once the last has left the view, and the same one if it is shown again', () => {
  expect(taken([...held(5, 'A'), ...held(5, 'B'), ...held(5), ...held(5, 'B')])).toEqual(['A', 'B', 'B']);
});

it('does not lose a ticket that was first held up while the last was being saved', () => {
  expect(taken([['A'], ...held(10, 'B')], (frame) => frame > 0 && frame < 8)).toEqual(['A', 'B']);
});
