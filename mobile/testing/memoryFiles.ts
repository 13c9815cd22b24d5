/** The phone's files by address. */
export const disk = new Map<string, Uint8Array>();

type Place = string | { uri: string };

class Entry {
  readonly uri: string;

  constructor(...places: Place[]) {
    this.uri = places.map((place) => (typeof place === 'string' ? place : place.uri)).join('/');
  }

  get exists(): boolean {
    return this.within().length > 0;
  }

  delete(): void {
    this.within().forEach((uri) => disk.delete(uri));
  }

  private within(): string[] {
    return [...disk.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }
}

/** As much of expo-file-system as airbills use. */
export const memoryFileSystem = {
  Paths: { document: 'file:///documents', cache: 'file:///cache' },
  Directory: class extends Entry {
    create(): void {}
  },
  File: class extends Entry {
    get size(): number {
      return this.bytes().length;
    }

    open(): { readBytes: (length: number) => Uint8Array; close: () => void } {
      return { readBytes: (length) => this.bytes().slice(0, length), close: () => {} };
    }

    async copy({ uri }: Entry): Promise<void> {
      disk.set(uri, this.bytes());
    }

    bytes(): Uint8Array {
      const bytes = disk.get(this.uri);
      if (!bytes) throw new Error(`There is no file at ${this.uri}.`);
      return bytes;
    }
  },
};
