import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { api } from '@/services/api';
import { setUpInMemoryApi, signUp } from '@/testing/inMemoryApi';
import { renderScreen } from '@/testing/renderScreen';
import { useWrite } from './useWrite';

const server = setUpInMemoryApi();
const patience = { timeout: 30_000 };
const body = { name: 'Final', venue: 'Harbor Arena', venueTimeZone: 'UTC', startsAt: '2098-03-01T00:30:00Z' };

function AddEvent(): ReactElement {
  const write = useWrite('createEvent');
  return <Button label={write.status} onPress={() => write.mutate({ body })} />;
}

it('applies a write once when it is repeated after a lost answer', async () => {
  await signUp();
  renderScreen(<AddEvent />);
  server.behave('loses-answers');
  fireEvent.press(screen.getByText('idle'));
  const retry = await screen.findByText('error', undefined, patience);
  expect(screen.getByText('Offline – changes will sync')).toBeTruthy();

  server.behave('normal');
  fireEvent.press(retry);
  await screen.findByText('success', undefined, patience);
  expect((await api.call('listEvents', {})).items).toHaveLength(1);
});
