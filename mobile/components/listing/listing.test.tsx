import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ListingDetail } from '@ticket-inventory/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListingForm } from '@/components/listingForm/ListingForm';
import { EditQueueProvider } from '@/contexts/QueuedEdits';
import { api } from '@/services/api';
import { online } from '@/services/state';
import { setUpInMemoryApi, signUp } from '@/testing/inMemoryApi';
import { renderScreen } from '@/testing/renderScreen';
import { ListingScreen } from './ListingScreen';

jest.mock('expo-router', () => ({ router: { replace: jest.fn() }, useNavigation: jest.fn() }));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));

const server = setUpInMemoryApi();
const patiently = { timeout: 30_000 };
const event = { name: 'Winter Classic', venue: 'Harbor Arena', venueTimeZone: 'America/New_York' };

const show = (element: ReactElement) => renderScreen(<EditQueueProvider>{element}</EditQueueProvider>);
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }, patiently));
const addEvent = () => api.call('createEvent', { body: { ...event, startsAt: '2098-03-01T00:30:00Z' } });

async function addListing(): Promise<ListingDetail> {
  const place = { eventId: (await addEvent()).id, section: 'Lawn', quantityTotal: 4 };
  const terms = { split: 'any', ticketType: 'mobile', costEach: '60', price: '100', floor: '80' } as const;
  return api.call('createListing', { body: { ...place, ...terms, targets: [] } });
}

beforeEach(() => signUp());

it('adds a listing once its floor is mended', async () => {
  await addEvent();
  show(<ListingForm />);
  await press(/Winter Classic/);
  const typed = { Section: '112', Row: 'C', 'First seat': '1', 'Last seat': '4', 'Cost per ticket': '60' };
  for (const [label, text] of Object.entries({ ...typed, 'List price': '100', Floor: '120' })) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await press('Save listing');
  await screen.findByText('The floor cannot be above the price.', {}, patiently);

  fireEvent.changeText(screen.getByLabelText('Floor'), '80');
  await press('Save listing');
  await waitFor(() => expect(router.replace).toHaveBeenCalled(), patiently);
  expect((await api.call('listListings', {})).items).toMatchObject([{ quantityTotal: 4, floor: '80.00' }]);
});

it('applies a pause once, without a conflict, when its answer is lost', async () => {
  const { id, version } = await addListing();
  await api.call('editListing', { params: { id }, body: { version, price: '95' } });
  show(<ListingScreen id={id} />);
  await screen.findByLabelText(/went from \$100.00 to \$95.00/, {}, patiently);

  server.behave('loses-answers');
  await press('Pause');
  await waitFor(() => expect(online.get()).toBe(false), patiently);
  expect(screen.getByText('Unsent changes')).toBeOnTheScreen();

  server.behave('normal');
  act(() => online.set(true));
  await waitFor(() => expect(screen.queryByText('Unsent changes')).toBeNull(), patiently);
  expect(await api.call('readListing', { params: { id } })).toMatchObject({ paused: true, version: version + 2 });
});
