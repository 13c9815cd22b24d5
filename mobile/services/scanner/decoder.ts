/** Phones decode barcodes themselves; only the web build has a decoder to load. */
export async function prepareDecoder(): Promise<void> {}
