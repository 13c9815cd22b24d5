export const FILE_KINDS = {
  pdf: { type: 'application/pdf', extension: 'pdf', signature: /%PDF-/ },
  png: { type: 'image/png', extension: 'png', signature: /^\x89PNG/ },
  jpeg: { type: 'image/jpeg', extension: 'jpg', signature: /^\xff\xd8\xff/ },
  webp: { type: 'image/webp', extension: 'webp', signature: /^RIFF[^]{4}WEBP/ },
  heic: { type: 'image/heic', extension: 'heic', signature: /^[^]{4}ftyp(?:he|m[is]f1)/ },
};
export type FileKind = keyof typeof FILE_KINDS;

export const SIGNATURE_BYTES = 16;

/**
 * What a file's first bytes say it is. The server has the last word, but a file that follows its tracking number
 * would hear it only after the order has shipped.
 */
export function fileKindOf(head: Uint8Array): FileKind | undefined {
  const text = String.fromCharCode(...head);
  return (Object.keys(FILE_KINDS) as FileKind[]).find((kind) => FILE_KINDS[kind].signature.test(text));
}
