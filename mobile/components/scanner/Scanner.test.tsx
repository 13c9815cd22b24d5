import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, type PermissionResponse } from 'expo-camera';
import { Linking } from 'react-native';
import { Scanner } from './Scanner';

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView: (props: object) => <View testID="camera" {...props} />,
  };
});

const answer = (status: string) => ({ status, granted: status === 'granted' }) as PermissionResponse;
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

function open(status: string) {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(answer(status));
  const handlers = { onSight: jest.fn(), onClose: jest.fn() };
  render(<Scanner reads="ticket" aim="Scanning for seat 3" {...handlers} />);
  return handlers;
}

it('explains the camera before the system asks, then shows the target seat and works the torch', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(answer('granted'));
  open('undetermined');
  await screen.findByText('Scan with the camera');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  await press('Allow the camera');
  await screen.findByText('Scanning for seat 3');
  await press('Turn the torch on');
  expect(screen.getByTestId('camera').props.enableTorch).toBe(true);
});

it('prefers Android’s raw value to its display value', async () => {
  const { onSight } = open('granted');
  const camera = await screen.findByTestId('camera');
  fireEvent(camera, 'barcodeScanned', { type: 'qr', data: '5550100', raw: 'tel:5550100' });
  fireEvent(camera, 'barcodeScanned', { type: 'code128', data: '00123' });
  expect(onSight.mock.calls).toEqual([
    ['tel:5550100', 'qr'],
    ['00123', 'code128'],
  ]);
});

it('offers Settings and typing when the camera is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { onClose } = open('denied');
  await press('Open Settings');
  await press('Type instead');
  expect([openSettings.mock.calls.length, onClose.mock.calls.length]).toEqual([1, 1]);
});

it('says so when an allowed camera will not start', async () => {
  open('granted');
  fireEvent(await screen.findByTestId('camera'), 'mountError', { message: 'In use' });
  expect(screen.getByText('The camera is not available')).toBeTruthy();
});
