import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { MAX_AIRBILL_BYTES, type Session } from '@ticket-inventory/core';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { api, CallFailure } from '../api';
import { queryClient } from '../queries/client';
import { currentSession, online } from '../state';
import { disk } from '@/testing/memoryFiles';
import { sampleOrder } from '@/testing/sampleOrder';
import { attachments, chooseAttachment, followAttachments, uploadAttachment } from './attachments';
import { dropKeptFiles } from './device-files';

const mockResize = jest.fn();

jest.mock(
  'expo-file-system',
  () => jest.requireActual<typeof import('@/testing/memoryFiles')>('@/testing/memoryFiles').memoryFileSystem,
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const rendered = { width: 3024, height: 4032, saveAsync: async () => ({ uri: 'file:///cache/shrunk' }) };
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => ({ resize: mockResize, renderAsync: async () => rendered }) },
  };
});

const [USER, ORDER] = ['user-1', 'order-1'];
const HEIC = Buffer.from('\0\0\0\x18ftypheic and many more bytes', 'latin1');
const SHRUNK = Buffer.from('\xff\xd8\xff smaller', 'latin1');
const call = jest.spyOn(api, 'call');
let stop: () => void;

function picked(bytes: Uint8Array): never {
  disk.set('file:///cache/picked', bytes);
  return {
    canceled: false,
    assets: [{ uri: 'file:///cache/picked', name: 'label.pdf', fileName: 'IMG_1.jpeg' }],
  } as never;
}

async function choosePdf(bytes: Uint8Array = Buffer.from('%PDF-1.4')): Promise<void> {
  jest.mocked(getDocumentAsync).mockResolvedValue(picked(bytes));
  await chooseAttachment(USER, ORDER, 'pdf');
}

function restart(): void {
  stop();
  stop = followAttachments(USER);
}

const chosen = () => attachments.get()[ORDER];
const kept = () => [...disk].filter(([uri]) => uri.startsWith('file:///documents')).map(([, bytes]) => bytes);

beforeEach(async () => {
  await AsyncStorage.clear();
  disk.clear();
  disk.set('file:///cache/shrunk', SHRUNK);
  call.mockReset().mockResolvedValue(sampleOrder());
  online.set(true);
  currentSession.set({ member: { userId: USER } } as Session);
  stop = followAttachments(USER);
  await new Promise((resolve) => setTimeout(resolve));
});
afterEach(() => {
  stop();
  queryClient.clear();
});

it('re-encodes and shrinks a HEIC named .jpeg, and uploads the copy by its address', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(picked(HEIC));
  await chooseAttachment(USER, ORDER, 'library');
  expect(mockResize).toHaveBeenCalledWith({ height: 2000 });
  expect(kept()).toEqual([SHRUNK]);

  await uploadAttachment(USER, ORDER, 'airbill-1');
  const file = { uri: expect.stringMatching(/^file:\/\/\/documents\/.*\.jpg$/), type: 'image/jpeg' };
  expect(call.mock.calls).toMatchObject([['attachAirbillFile', { params: { id: 'airbill-1' } }, { file }]]);
  expect([chosen(), kept()]).toEqual([undefined, []]);
});

it.each([
  ['is empty', () => Buffer.alloc(0)],
  ['not a photo or PDF', () => Buffer.from('<html></html>')],
  ['over the limit of 20 MB', () => Buffer.alloc(MAX_AIRBILL_BYTES + 1, '%PDF-')],
])('keeps the earlier file and says that the new one %s', async (cause, bytes) => {
  await choosePdf();
  await expect(choosePdf(bytes())).rejects.toThrow(cause);
  expect(chosen()).toMatchObject({ kind: 'pdf', size: 8 });
});

it('says what to do when the camera is denied', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  await expect(chooseAttachment(USER, ORDER, 'camera')).rejects.toThrow('Allow it in Settings');
});

it('picks up the photo that was being taken when Android ended the app', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest.mocked(ImagePicker.launchCameraAsync).mockReturnValue(new Promise(() => {}));
  void chooseAttachment(USER, ORDER, 'camera');
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce(picked(HEIC));
  restart();
  await waitFor(() => expect(chosen()).toMatchObject({ kind: 'jpeg' }));
});

it('resumes an interrupted upload after a restart and again when the signal returns, under one key', async () => {
  const lost = new CallFailure({ status: 0, code: 'unreachable', message: 'No signal.' });
  call.mockRejectedValueOnce(lost).mockRejectedValueOnce(lost);
  await choosePdf();
  await uploadAttachment(USER, ORDER, 'airbill-1');
  restart();
  await waitFor(() => expect(chosen()?.failure).toBe(lost));

  online.set(false);
  online.set(true);
  await waitFor(() => expect(kept()).toEqual([]));
  const keys = call.mock.calls.map(([, , options]) => options?.idempotencyKey);
  expect(keys).toEqual([expect.any(String), keys[0], keys[0]]);
});

it('leaves no file behind at sign-out', async () => {
  await choosePdf();
  await dropKeptFiles(USER);
  expect(kept()).toEqual([]);
});
