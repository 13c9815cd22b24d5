const addresses: string[] = [];

export function keepDownload(bytes: ArrayBuffer, type: string): string {
  const address = URL.createObjectURL(new Blob([bytes], { type }));
  addresses.push(address);
  return address;
}

export function clearDownloads(): void {
  addresses.splice(0).forEach((address) => URL.revokeObjectURL(address));
}
