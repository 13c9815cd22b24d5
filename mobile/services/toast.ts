import { createStore } from '@/utils/store';

export interface ToastMessage {
  text: string;
  kind: 'success' | 'error';
}

export const currentToast = createStore<ToastMessage | null>(null);

/** A short message above the tab bar. An open sheet covers it, so a sheet shows its errors in a Notice. */
export const toast = {
  success: (text: string): void => currentToast.set({ text, kind: 'success' }),
  error: (text: string): void => currentToast.set({ text, kind: 'error' }),
  failure: ({ message }: Error): void => currentToast.set({ text: message, kind: 'error' }),
};
