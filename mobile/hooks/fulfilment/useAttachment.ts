import { useMutation } from '@tanstack/react-query';
import { useProfile } from '@/contexts/SignedIn';
import {
  attachments,
  chooseAttachment,
  dropAttachment,
  uploadAttachment,
  type Attachment,
} from '@/services/airbill-files/attachments';
import type { FileSource } from '@/services/airbill-files/pick';
import { useStore } from '@/utils/store';

export interface Attaching {
  file: Attachment | undefined;
  /** Resolves to whether a usable file was chosen. */
  choose: (source: FileSource) => Promise<boolean>;
  choosing: FileSource | undefined;
  /** Why the last file chosen cannot be used. */
  refusal: Error | null;
  drop: () => void;
  upload: (airbillId: string) => void;
}

export function useAttachment(orderId: string): Attaching {
  const { userId } = useProfile().member;
  const choice = useMutation({ mutationFn: (source: FileSource) => chooseAttachment(userId, orderId, source) });
  return {
    file: useStore(attachments)[orderId],
    choose: (source) => choice.mutateAsync(source).catch(() => false),
    choosing: choice.isPending ? choice.variables : undefined,
    refusal: choice.error,
    drop: () => void dropAttachment(userId, orderId),
    upload: (airbillId) => void uploadAttachment(userId, orderId, airbillId),
  };
}
