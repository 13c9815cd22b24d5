import type { Marketplace } from '@ticket-inventory/core';
import { t, type TextKey } from '@/i18n';
import { toast } from '@/services/toast';

export interface ToolProps {
  marketplace: Marketplace;
  visible: boolean;
  onClose: () => void;
}

/** The options of a tool's write: once it is sent, close the sheet and say so. */
export function closeAndSay(onClose: () => void, message: TextKey): { onSuccess: () => void } {
  return {
    onSuccess: () => {
      onClose();
      toast.success(t(message));
    },
  };
}
