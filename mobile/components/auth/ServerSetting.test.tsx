import { act, fireEvent, screen } from '@testing-library/react-native';
import { api } from '@/services/api';
import { restoreServerAddress, serverAddress } from '@/services/serverAddress';
import { setUpInMemoryApi } from '@/testing/inMemoryApi';
import { renderScreen } from '@/testing/renderScreen';
import { ServerSetting } from './ServerSetting';

setUpInMemoryApi();

it('refuses what is no address, takes one as people type it, and remembers it', async () => {
  const address = serverAddress.get();
  serverAddress.set('');
  renderScreen(<ServerSetting />);
  const save = async (typed: string): Promise<void> => {
    fireEvent.changeText(screen.getByPlaceholderText('https://tickets.example.com'), typed);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  };

  fireEvent.press(screen.getByRole('button', { name: 'Set the server address' }));
  await save('my server');
  expect(screen.getByText(/^Enter an address such as/)).toBeOnTheScreen();
  await save(` ${address.toUpperCase()}/app/ `);
  expect(serverAddress.get()).toBe(address);

  screen.unmount();
  serverAddress.set('');
  await restoreServerAddress();
  await expect(api.call('health', {})).resolves.toMatchObject({ simulator: true });
});
