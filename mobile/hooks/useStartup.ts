import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { forgetEndedSessions, restoreSession } from '@/services/session';
import { fontFiles } from '@/theme/fonts';

/** True once the fonts and the stored session have loaded, or have failed to and the app must do without. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    void restoreSession().finally(() => setRestored(true));
    return forgetEndedSessions();
  }, []);
  return restored && (fontsLoaded || fontError !== null);
}
