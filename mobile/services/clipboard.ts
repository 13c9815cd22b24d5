import * as Clipboard from 'expo-clipboard';
import { t } from '@/i18n';
import { toast } from './toast';

export async function copyText(what: string, text: string): Promise<void> {
  if (await Clipboard.setStringAsync(text)) toast.success(t('orders.copy.done', { what }));
  else toast.error(t('orders.copy.failed'));
}

/** Hands over what was copied, or says that there is nothing. */
export async function pasteInto(take: (text: string) => void): Promise<void> {
  // A browser throws where a phone answers with nothing: when the user declines to share the clipboard.
  const text = (await Clipboard.getStringAsync().catch(() => '')).trim();
  if (text) take(text);
  else toast.error(t('fulfil.pasteEmpty'));
}
