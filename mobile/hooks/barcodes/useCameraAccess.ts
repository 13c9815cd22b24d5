import { Camera, type PermissionResponse } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { prepareDecoder } from '@/services/scanner/decoder';

type Access = 'checking' | 'unasked' | 'granted' | 'denied';

interface CameraAccess {
  access: Access;
  ask: () => void;
  /** For a camera that was allowed and then would not start. */
  fail: () => void;
}

export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<Access>('checking');

  useEffect(() => {
    const check = (): void => void accessFrom(Camera.getCameraPermissionsAsync()).then(setAccess);
    check();
    // The member may be coming back from Settings.
    const waking = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => waking.remove();
  }, []);

  return {
    access,
    ask: () => void accessFrom(Camera.requestCameraPermissionsAsync()).then(setAccess),
    fail: () => setAccess('denied'),
  };
}

async function accessFrom(answer: Promise<PermissionResponse>): Promise<Access> {
  try {
    const { granted, status } = await answer;
    if (!granted) return status === 'undetermined' ? 'unasked' : 'denied';
    await prepareDecoder();
    return 'granted';
  } catch {
    return 'denied';
  }
}
