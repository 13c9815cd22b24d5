import fc from 'fast-check';
import { expect, test } from 'vitest';
import { barcodeEnding, barcodeIdentity, barcodeProblem, cleanBarcode, selectionProblem } from './barcodes';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const code = fc.stringMatching(/^[A-Za-z0-9]{1,30}$/);

test('a scanner’s prefix, outer space and group separators do not make another code', () => {
  fc.assert(
    fc.property(code, fc.nat(30), (text, at) => {
      const scanned = ` ]C1${text.slice(0, at)}\u001d${text.slice(at)}\r\n`;
      expect(barcodeIdentity(cleanBarcode(scanned))).toBe(barcodeIdentity(text));
    }),
  );
});

test('a leading zero makes another code, except before the one valid check digit of a UPC-A', () => {
  expect(barcodeIdentity('050000463916')).toBe(barcodeIdentity('0050000463916'));
  fc.assert(
    fc.property(fc.stringMatching(/^\d{11}$/), (digits) => {
      const same = (text: string): boolean => barcodeIdentity(text) === barcodeIdentity(`0${text}`);
      expect([...'0123456789'].filter((check) => same(digits + check))).toHaveLength(1);
      expect(same(digits)).toBe(false);
    }),
  );
});

test('an ending is the end of the code, and never more than half of it', () => {
  fc.assert(
    fc.property(code, (text) => {
      const ending = barcodeEnding(text);
      expect(text.endsWith(ending)).toBe(true);
      expect(ending.length).toBeLessThanOrEqual(Math.min(4, text.length / 2));
    }),
  );
});

test.each([
  ['\u001d', 'Enter or scan'],
  ['x'.repeat(4097), '4,096'],
  ['A\0', 'NUL'],
  ['1.23457E+15', 'spreadsheet'],
  ['1,23457e+15', 'spreadsheet'],
])('names the cause of refusal %#', (text, cause) => {
  expect(barcodeProblem(text)).toContain(cause);
});

test.each(['12E45', 'x'.repeat(4096), '0'])('accepts code %#', (text) => {
  expect(barcodeProblem(text)).toBeNull();
});

test.each([
  [['unknown'], 'needs 2 barcodes, and you selected 1'],
  [['a', 'a'], 'selected twice'],
  [['a', 'unknown'], 'not on this order’s listing'],
  [['a', 'retired'], 'retired'],
  [['a', 'far'], 'Seat 9'],
  [['b', 'a'], null],
])('checks the selection %j', (selected, cause) => {
  const problem = selectionProblem({ quantity: 2, seats: [1, 2] }, selected, [
    { id: 'a', seat: 1, status: 'unused' },
    { id: 'b', seat: 2, status: 'unused' },
    { id: 'retired', seat: 2, status: 'retired' },
    { id: 'far', seat: 9, status: 'unused' },
  ]);
  expect(problem).toEqual(cause && expect.stringContaining(cause));
});
