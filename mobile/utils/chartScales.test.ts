import { barSpans, stepLine } from './chartScales';

describe('barSpans', () => {
  it('gives the largest value the whole track', () => {
    expect(barSpans([{ value: 200 }, { value: 50 }])).toMatchObject([
      { start: 0, length: 100 },
      { start: 0, length: 25 },
    ]);
  });

  it('draws a loss to the left of zero', () => {
    expect(barSpans([{ value: 300 }, { value: -100 }])).toMatchObject([
      { start: 25, length: 75 },
      { start: 0, length: 25 },
    ]);
  });

  it('draws nothing when every value is zero', () => {
    expect(barSpans([{ value: 0 }])).toMatchObject([{ start: 0, length: 0 }]);
  });
});

describe('stepLine', () => {
  it('puts a single change in the middle', () => {
    expect(stepLine(100, [{ at: 5, value: 89 }])).toEqual([
      { x: 0, y: 0 },
      { x: 0.5, y: 0 },
      { x: 0.5, y: 1 },
      { x: 1, y: 1 },
    ]);
  });

  it('spaces changes by time and holds each price until the next', () => {
    const steps = [
      { at: 0, value: 80 },
      { at: 1, value: 90 },
      { at: 4, value: 100 },
    ];
    const line = stepLine(100, steps);
    const [first, second, third] = [line[1]!.x, line[3]!.x, line[5]!.x];
    expect((second - first) / (third - first)).toBeCloseTo(0.25);
    expect(line.map(({ y }) => y)).toEqual([0, 0, 1, 1, 0.5, 0.5, 0, 0]);
  });
});
