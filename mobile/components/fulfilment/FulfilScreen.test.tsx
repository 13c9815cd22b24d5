import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { CallName, OrderDetail, Session } from '@ticket-inventory/core';
import * as Haptics from 'expo-haptics';
import { api, CallFailure } from '@/services/api';
import { drafts } from '@/services/drafts';
import { queryClient } from '@/services/queries/client';
import { currentSession, online } from '@/services/state';
import { sampleOrder } from '@/testing/sampleOrder';
import { renderScreen } from '@/testing/renderScreen';
import { AirbillForm } from './AirbillForm';
import { FulfilScreen } from './FulfilScreen';
import { TransferForm } from './TransferForm';

jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({ id: 'order-1' }) }));
jest.mock('expo-clipboard', () => ({ getStringAsync: async () => ' TM-48-21937\n' }));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(),
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
}));

const session = { member: { id: 'member-1', userId: 'user-1', role: 'owner' }, account: { sample: false } } as Session;
const claim = { memberId: 'member-1', name: 'Owner', at: '2027-07-10T12:00:00Z' };
const sent = { state: 'fulfilled', delivery: { status: 'sending', message: null } } as const;

let order: OrderDetail;
let answers: Partial<Record<CallName, () => unknown>>;
const call = jest.spyOn(api, 'call');
const callsOf = (name: CallName) => call.mock.calls.filter(([called]) => called === name).map(([, input]) => input);
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

function open(): void {
  const { method } = order.fulfilment;
  renderScreen(<FulfilScreen method={method} form={method === 'mobile' ? TransferForm : AirbillForm} />);
}

async function enterTransfer(): Promise<void> {
  await press('Paste');
  await screen.findByDisplayValue('TM-48-21937');
  fireEvent.press(screen.getByRole('checkbox'));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  online.set(true);
  currentSession.set(session);
  order = sampleOrder({ claim });
  answers = {
    readOrder: () => order,
    listOrders: () => ({ items: [], nextCursor: null }),
    findReuse: () => ({ usedOn: null }),
    fulfilOrder: () => (order = { ...order, ...sent }),
    createAirbill: () => (order = { ...order, ...sent }),
  };
  call.mockImplementation(async (name) => answers[name]?.() as never);
});
afterEach(() => queryClient.clear());

it('withholds the buyer’s email until the claim is held', async () => {
  order = sampleOrder();
  let grant = (): void => {};
  answers.claimOrder = () => new Promise((resolve) => (grant = () => resolve((order = { ...order, claim }))));
  open();
  await screen.findByText(/Telling your team/);
  expect(screen.queryByRole('button', { name: 'Copy email' })).toBeNull();
  grant();
  expect(await screen.findByRole('button', { name: 'Copy email' })).toBeTruthy();
});

it('keeps a draft in the keychain alone, across a restart, and erases it once sent', async () => {
  open();
  await enterTransfer();
  await waitFor(async () => expect(await drafts.read('user-1', 'order-1')).toMatchObject({ confirmedSent: true }));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('TM-48');

  screen.unmount();
  open();
  await press('Fulfil order');
  await screen.findByText('Order fulfilled');
  expect(callsOf('fulfilOrder')).toMatchObject([{ body: { transferRef: 'TM-48-21937', revision: 0 } }]);
  await waitFor(() => expect(Haptics.notificationAsync).toHaveBeenCalledWith('success'));
  expect(await drafts.read('user-1', 'order-1')).toBeNull();
});

it('reads the order back after a lost answer, and does not send again', async () => {
  answers.fulfilOrder = () => {
    order = { ...order, ...sent };
    throw new CallFailure({ status: 0, code: 'slow', message: 'No answer.' });
  };
  open();
  await enterTransfer();
  await press('Fulfil order');
  await screen.findByText('Order fulfilled');
  expect(callsOf('fulfilOrder')).toHaveLength(1);
});

it('ships with the suggested carrier, but not while offline', async () => {
  order = sampleOrder({ claim, fulfilment: { method: 'physical', barcodeIds: [] } });
  open();
  fireEvent.changeText(await screen.findByLabelText('Tracking number'), '1z 999 aa1 01 2345 6784');
  act(() => online.set(false));
  expect(screen.getByRole('button', { name: 'Save and mark shipped' })).toBeDisabled();

  act(() => online.set(true));
  await press('Save and mark shipped');
  await screen.findByText('Order fulfilled');
  expect(callsOf('createAirbill')).toMatchObject([{ body: { carrier: 'UPS', tracking: '1Z999AA10123456784' } }]);
});
