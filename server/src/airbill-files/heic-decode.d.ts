/** The package ships no types. This is the part in use. */
declare module 'heic-decode' {
  interface Photo {
    width: number;
    height: number;
    decode(): Promise<{ data: Uint8ClampedArray<ArrayBuffer> }>;
  }

  const decode: { all(file: { buffer: Uint8Array }): Promise<[Photo, ...Photo[]]> };
  export default decode;
}
