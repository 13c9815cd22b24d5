import { expect, test } from 'vitest';
import { splitTransferRef, transferDoubt } from './transfer-reference';

const [first, second] = ['https://example.com/t/a?seats=1,2', 'https://example.com/t/b'];

test('text with no link is a confirmation number', () => {
  expect(splitTransferRef(' 48-21937/NY1 \n')).toEqual({ links: [], confirmation: '48-21937/NY1' });
});

test.each([
  `${first}\n${second}`,
  `${first},${second}`,
  `${first}; ${second}; ${first}`,
  `Your tickets: (${first}) and <${second}>.`,
])('finds both links in %j', (reference) => {
  expect(splitTransferRef(reference)).toEqual({ links: [first, second], confirmation: null });
});

test('doubts the buyer’s own email, and several links that are not one a ticket', () => {
  const order = { buyerTransferEmail: 'buyer@example.com', quantity: 3 };
  expect(transferDoubt(' Buyer@Example.com', order)).toBe('buyer_email');
  expect(transferDoubt(`${first} ${second}`, order)).toBe('link_count');
  expect(transferDoubt(first, order)).toBeNull();
  expect(transferDoubt(`${first} ${second}`, { ...order, quantity: 2 })).toBeNull();
});
