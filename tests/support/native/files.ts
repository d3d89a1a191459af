import { createFake } from "./createFake";

const CACHE_URI = "file:///cache";

export const fakeFiles = createFake(
  () => ({
    contents: new Map<string, Uint8Array>(),
    /** The file that the user picks, or null if they cancel. */
    selection: null as { name: string; bytes: Uint8Array } | null,
    shares: [] as { uri: string; mimeType: string; text: string }[],
  }),
  {
    readFile(uri: string) {
      const bytes = this.contents.get(uri);
      if (!bytes) throw new Error(`File ${uri} does not exist`);
      return bytes;
    },
  },
);

class File {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join("/");
  }

  get size() {
    return fakeFiles.contents.get(this.uri)?.length ?? 0;
  }

  async bytes() {
    return fakeFiles.readFile(this.uri);
  }

  create({ overwrite = false } = {}) {
    if (fakeFiles.contents.has(this.uri) && !overwrite) throw new Error(`File ${this.uri} exists`);
    this.write("");
  }

  write(text: string) {
    fakeFiles.contents.set(this.uri, Buffer.from(text));
  }
}

export const expoFileSystem = { File, Paths: { cache: CACHE_URI } };

export const expoDocumentPicker = {
  async getDocumentAsync() {
    if (!fakeFiles.selection) return { canceled: true, assets: null };
    const uri = `${CACHE_URI}/DocumentPicker/copy`;
    fakeFiles.contents.set(uri, fakeFiles.selection.bytes);
    // Some document providers report no size.
    return { canceled: false, assets: [{ name: fakeFiles.selection.name, uri }] };
  },
};

export const expoSharing = {
  async shareAsync(uri: string, { mimeType }: { mimeType: string }) {
    fakeFiles.shares.push({ uri, mimeType, text: Buffer.from(fakeFiles.readFile(uri)).toString() });
  },
};
