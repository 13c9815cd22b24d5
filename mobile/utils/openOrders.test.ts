import { t } from '@/i18n';
import { sampleOrder } from '@/testing/sampleOrder';
import { countLeading, countText } from './openOrders';

it('marks a count at which the server stopped counting', () => {
  expect([countText(0), countText(999), countText(600, 600), countText(1000)]).toEqual([0, 999, 1200, '1000+']);
  expect(t('orders.open', { count: countText(1000, 5) })).toBe('1005+ to deliver');
});

it('counts the overdue and the urgent orders at the head of a queue of any length', () => {
  const now = new Date('2027-07-01T12:00:00Z');
  const dueIn = (minutes: number, count: number) =>
    Array(count).fill(sampleOrder({ deadlineAt: new Date(now.getTime() + minutes * 60_000).toISOString() }));
  const sizes = [0, 1, 2, 7];
  for (const late of sizes) {
    for (const urgent of sizes) {
      for (const later of sizes) {
        const queue = [...dueIn(0, late), ...dueIn(120, urgent), ...dueIn(121, later)];
        expect(countLeading(queue, ['overdue'], now)).toBe(late);
        expect(countLeading(queue, ['overdue', 'urgent'], now)).toBe(late + urgent);
      }
    }
  }
});
