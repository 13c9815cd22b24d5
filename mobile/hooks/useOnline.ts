import { online } from '@/services/state';
import { useStore } from '@/utils/store';

export function useOnline(): boolean {
  return useStore(online);
}
