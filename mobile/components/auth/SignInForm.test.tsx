import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { currentSession } from '@/services/state';
import { PASSWORD, setUpInMemoryApi, signUp } from '@/testing/inMemoryApi';
import { renderScreen } from '@/testing/renderScreen';
import { SignInForm } from './SignInForm';

const server = setUpInMemoryApi();
const patience = { timeout: 30_000 };

it('shows a refusal, keeps what was typed, and signs in on the next try', async () => {
  const { member } = await signUp();
  currentSession.set(null);
  renderScreen(<SignInForm />);
  fireEvent.changeText(screen.getByLabelText('Email'), ` ${member.email.toUpperCase()} `);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);

  server.behave({ refuse: 'Not just now.' });
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('Not just now.', undefined, patience);

  server.behave('normal');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(currentSession.get()?.member.id).toBe(member.id), patience);
});
