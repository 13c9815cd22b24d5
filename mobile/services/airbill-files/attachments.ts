import type { Order } from '@ticket-inventory/core';
import { randomUUID } from 'expo-crypto';
import { t } from '@/i18n';
import { createStore } from '@/utils/store';
import { api, type CallFailure, type UploadFile } from '../api';
import { absorbWrite, queryClient } from '../queries/client';
import { currentSession, online } from '../state';
import { userStorage } from '../storage';
import { toast } from '../toast';
import { dropKeptFile, keepFile, readKeptFile } from './device-files';
import { FILE_KINDS, type FileKind } from './file-kind';
import { photoFromBeforeRestart, pickFile, type FileSource, type PickedFile } from './pick';
import { prepareFile } from './prepare';

interface StoredAttachment {
  keptAs: string;
  name: string | null;
  kind: FileKind;
  size: number;
  /** Set once the order has shipped: from then on the file is sent whenever there is a signal. */
  airbillId?: string;
}

/** A file chosen for an order and not yet on the server. It belongs to no screen, so leaving one does not stop it. */
export interface Attachment extends StoredAttachment {
  uri: string;
  part: UploadFile;
  /** From 0 to 1 while it is being sent. */
  progress?: number;
  failure?: CallFailure;
}

/** By order id. */
export const attachments = createStore<Record<string, Attachment | undefined>>({});

const PREFIX = 'attachment:';
const PICKING_FOR = 'picking-for';

/** Throws the reason if the chosen file cannot be an airbill, and then keeps the one before. */
export async function chooseAttachment(userId: string, orderId: string, source: FileSource): Promise<boolean> {
  // Not awaited: a browser opens its picker only straight from a tap.
  void userStorage(userId).set(PICKING_FOR, orderId);
  const picked = await pickFile(source);
  if (picked) await adopt(userId, orderId, picked);
  return picked !== null;
}

export async function dropAttachment(userId: string, orderId: string): Promise<void> {
  const dropped = attachments.get()[orderId];
  show(orderId, undefined);
  await userStorage(userId).remove(PREFIX + orderId);
  if (dropped) await dropKeptFile(userId, dropped.keptAs);
}

export async function uploadAttachment(userId: string, orderId: string, airbillId: string): Promise<void> {
  const waiting = attachments.get()[orderId];
  if (!waiting || waiting.progress !== undefined) return;
  const { uri, part, failure: _, ...stored } = { ...waiting, airbillId };
  const update = (state: Partial<Attachment>): void => {
    if (attachments.get()[orderId]?.keptAs === stored.keptAs) show(orderId, { ...stored, uri, part, ...state });
  };
  update({ progress: 0 });
  try {
    await userStorage(userId).set(PREFIX + orderId, stored);
    const options = {
      file: part,
      idempotencyKey: stored.keptAs,
      onProgress: (progress: number) => update({ progress }),
    };
    absorbWrite('attachAirbillFile', await api.call('attachAirbillFile', { params: { id: airbillId } }, options));
    await dropAttachment(userId, orderId);
  } catch (failure) {
    update({ failure: failure as CallFailure });
    if (online.get()) toast.error(failureText(orderId));
  }
}

/** By now the member may be several orders further on, so it names the order if this device still knows it. */
function failureText(id: string): string {
  const number = queryClient.getQueryData<Order>(['readOrder', { params: { id } }])?.externalOrderId;
  return number ? t('fulfil.file.failedFor', { number }) : t('fulfil.file.failed');
}

/** Restores the user's files and resumes their uploads, now and on each reconnection, until the result is called. */
export function followAttachments(userId: string): () => void {
  const resume = (): void => {
    for (const [orderId, file] of Object.entries(attachments.get())) {
      if (file?.airbillId && (file.failure?.inconclusive ?? true))
        void uploadAttachment(userId, orderId, file.airbillId);
    }
  };
  void restore(userId).then(resume);
  const stop = online.subscribe(() => online.get() && resume());
  return () => {
    stop();
    attachments.set({});
  };
}

async function restore(userId: string): Promise<void> {
  const shelf = userStorage(userId);
  for (const name of (await shelf.names()).filter((each) => each.startsWith(PREFIX))) {
    const stored = await shelf.get<StoredAttachment>(name);
    if (stored) await load(userId, name.slice(PREFIX.length), stored);
  }
  const [photo, orderId] = await Promise.all([photoFromBeforeRestart(), shelf.get<string>(PICKING_FOR)]);
  if (photo && orderId) await adopt(userId, orderId, photo).catch(toast.failure);
}

async function adopt(userId: string, orderId: string, picked: PickedFile): Promise<void> {
  const { uri, kind, size } = await prepareFile(picked.uri);
  const stored = { keptAs: `${randomUUID()}.${FILE_KINDS[kind].extension}`, name: picked.name, kind, size };
  await keepFile(userId, stored.keptAs, uri);
  await dropAttachment(userId, orderId);
  await userStorage(userId).set(PREFIX + orderId, stored);
  await load(userId, orderId, stored);
}

async function load(userId: string, orderId: string, stored: StoredAttachment): Promise<void> {
  const kept = await readKeptFile(userId, stored.keptAs, FILE_KINDS[stored.kind].type);
  if (kept && currentSession.get()?.member.userId === userId) show(orderId, { ...stored, ...kept });
}

function show(orderId: string, attachment: Attachment | undefined): void {
  attachments.set({ ...attachments.get(), [orderId]: attachment });
}
