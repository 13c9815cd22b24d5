import { t } from '@/i18n';
import { countText } from './openOrders';

it('marks a count at which the server stopped counting', () => {
  expect([countText(0), countText(999), countText(600, 600), countText(1000)]).toEqual([0, 999, 1200, '1000+']);
  expect(t('orders.open', { count: countText(1000, 5) })).toBe('1005+ to deliver');
});
