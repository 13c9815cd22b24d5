import type { CallAnswer, CallInput, CallName } from '@ticket-inventory/core';

/** A phone uploads a file by its address; a browser needs the bytes. */
export type UploadFile = { uri: string; name: string; type: string } | Blob;

export interface CallOptions {
  /** Given again with a repeated write, so that the server applies it once. A new one is made by default. */
  idempotencyKey?: string;
  /** The `file` part of a multipart call. */
  file?: UploadFile;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface DownloadedFile {
  /** An address on this device, for an image view or the share sheet. */
  uri: string;
  type: string;
}

/** Every call in the contract. Both methods reject with a `CallFailure`. */
export interface Api {
  call: <Name extends CallName>(name: Name, input: CallInput<Name>, options?: CallOptions) => Promise<CallAnswer<Name>>;
  download: <Name extends CallName>(name: Name, input: CallInput<Name>) => Promise<DownloadedFile>;
}
