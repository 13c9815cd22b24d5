import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { OrderDetail } from '@ticket-inventory/core';
import { addHours } from 'date-fns/addHours';
import * as Notifications from 'expo-notifications';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Platform } from 'react-native';
import { api } from '@/services/api';
import { deviceNotifications } from '@/services/device/notifications';
import { landing } from '@/services/session';
import { currentSession } from '@/services/state';
import { setUpInMemoryApi, signUp } from '@/testing/inMemoryApi';
import { centre, tapNotification } from '@/testing/notificationCentre';

jest.mock('@/services/changeHints', () => ({ followChanges: () => () => {} }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

setUpInMemoryApi();
const PATIENTLY = { timeout: 30_000 };
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }, PATIENTLY));
const orderScreen = ({ externalOrderId }: OrderDetail) => screen.findByText(`Order ${externalOrderId}`, {}, PATIENTLY);
let order: OrderDetail;

beforeEach(async () => {
  // The whole app runs here on real timers and a real server, so it redraws by itself, as it does on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  Object.assign(centre, { granted: true, badge: 0, scheduled: new Map() });
  // As in a build that has an Expo project.
  deviceNotifications.canReceivePush = true;
  await signUp();
  order = await sellTickets();
});

it('registers the phone for push once the member allows alerts', async () => {
  centre.granted = false;
  const call = jest.spyOn(api, 'call');
  const registration = () => call.mock.calls.findIndex(([name]) => name === 'savePushToken');
  await launch();
  await screen.findByText('1 to deliver', {}, PATIENTLY);
  expect(registration()).toBe(-1);

  await press('Allow notifications');
  await waitFor(() =>
    expect(call.mock.calls[registration()]?.[1]).toEqual({ body: { token: 'ExponentPushToken[this-phone]' } }),
  );
  await waitFor(() => call.mock.results[registration()]?.value, PATIENTLY);
  const channels = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls.map(([name]) => name);
  expect(channels.includes('alerts')).toBe(Platform.OS === 'android');
});

it('opens the order whose push started the app, with the queue behind it', async () => {
  tapNotification({ type: 'order_deadline', orderId: order.id });
  await launch();
  await orderScreen(order);
  await press('Back');
  expect(await screen.findByText('1 to deliver', {}, PATIENTLY)).toBeVisible();
  expect(centre.lastTapped).toBeNull();
});

it('badges the icon and sets a reminder that opens its order, and withdraws both once the order is done', async () => {
  await launch();
  await waitFor(() => expect([centre.badge, centre.scheduled.size]).toEqual([1, 1]), PATIENTLY);
  const [reminder] = centre.scheduled.values();
  act(() => tapNotification(reminder?.content.data));
  await orderScreen(order);

  await press('Reject');
  fireEvent.press(await screen.findByRole('radio', { name: /Other/ }));
  await press('Reject order');
  await waitFor(() => expect([centre.badge, centre.scheduled.size]).toEqual([0, 0]), PATIENTLY);
});

/** Starts the whole app, with its real routes, from what the phone has stored. */
async function launch(): Promise<void> {
  currentSession.set(null);
  landing.set('/orders');
  render(<ExpoRoot context={getMockContext('./app')} location="/" />);
  await act(async () => {});
}

async function sellTickets(): Promise<OrderDetail> {
  await api.call('connectMarketplace', { params: { id: 'stubhub' }, body: { simulated: true } });
  const venue = { venue: 'Harbor Arena', venueTimeZone: 'America/New_York', startsAt: '2098-03-01T00:30:00Z' };
  const event = await api.call('createEvent', { body: { name: 'Winter Classic', ...venue } });
  const place = { eventId: event.id, section: '112', row: 'C', seatFrom: 1, seatTo: 2, quantityTotal: 2 };
  const terms = { split: 'any', ticketType: 'mobile', costEach: '60', price: '100', floor: '80' } as const;
  const listing = await api.call('createListing', { body: { ...place, ...terms, targets: ['stubhub'] } });
  const body = { listingId: listing.id, quantity: 2, deadlineAt: addHours(Date.now(), 10).toISOString() };
  return api.call('simulateOrder', { params: { marketplace: 'stubhub' }, body });
}
