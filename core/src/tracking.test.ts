import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { isRoutingBarcode, readTracking } from './tracking';

test.each([
  ['1z 999 aa1-01 2345 6784', 'UPS', '1Z999AA10123456784'],
  ['Tracking number: 1Z999AA10123456784.', 'UPS', '1Z999AA10123456784'],
  ['https://www.example.com/track?loc=en_US&tracknum=1Z999AA10123456784', 'UPS', '1Z999AA10123456784'],
  ['1234 5678 9012', 'FedEx', '123456789012'],
  ['9622001900000000000000123456789012', 'FedEx', '123456789012'],
  [']C142010001\u001d9400100000000000000006', 'USPS', '9400100000000000000006'],
  ['(420) 10001-1234 (94) 00100000000000000006', 'USPS', '9400100000000000000006'],
  ['EA123456785US', 'USPS', 'EA123456785US'],
  ['1234567891', 'DHL', '1234567891'],
])('%j is %s %s', (raw, carrier, number) => {
  expect(readTracking(raw)).toEqual({ carrier, number, mistyped: false });
});

test('a wrong check digit names the carrier and keeps everything that was typed', () => {
  const barcode = '9622001900000000000000123456789013';
  expect(readTracking(barcode)).toEqual({ carrier: 'FedEx', number: barcode, mistyped: true });
});

test('another carrier’s number is kept, with no warning', () => {
  expect(readTracking(' c-1103 44x ')).toEqual({ carrier: null, number: 'C-110344X', mistyped: false });
});

test('a label’s postcode barcode is not taken for its tracking number', () => {
  expect(['42010001', ']C1420100011234', '2LUS10001+48000001'].map(isRoutingBarcode)).toEqual([true, true, true]);
  expect(isRoutingBarcode('420100019400100000000000000006')).toBe(false);
});

interface PublishedFormat {
  name: string;
  test_numbers: { valid: string[]; invalid: string[] };
}

describe.skipIf(!process.env.REFERENCE_DATA).each(['UPS', 'FedEx', 'USPS', 'DHL'])('published %s cases', (carrier) => {
  function cases(kind: 'valid' | 'invalid'): string[] {
    const file = join(process.env.REFERENCE_DATA ?? '', 'tracking-numbers', `${carrier.toLowerCase()}.json`);
    const published = JSON.parse(readFileSync(file, 'utf8')) as { tracking_numbers: PublishedFormat[] };
    const formats = published.tracking_numbers.filter(({ name }) => !name.includes('E-Commerce'));
    const numbers = formats.flatMap((format) => format.test_numbers[kind]);
    expect(numbers).not.toHaveLength(0);
    return numbers;
  }

  function passes(raw: string): boolean {
    const reading = readTracking(raw);
    return reading.carrier === carrier && !reading.mistyped;
  }

  test('every valid number passes, and so does the number taken out of it', () => {
    expect(cases('valid').filter((raw) => !passes(raw) || !passes(readTracking(raw).number))).toEqual([]);
  });

  test('no invalid number passes', () => {
    expect(cases('invalid').filter(passes)).toEqual([]);
  });
});
