import { Directory, File, Paths } from "expo-file-system";

/** Key-value storage for values too large for AsyncStorage, which Android caps at 6 MB in total. */
export interface BlobStore {
  read(key: string): Promise<string | undefined>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

const FILE_EXTENSION = ".json";

/** Stores one file per key in the document directory, because the OS may purge the cache directory. */
export function openBlobStore(storeName: string): BlobStore {
  const getDirectory = (): Directory => new Directory(Paths.document, storeName);
  // A key can come from a deep link, so path separators are escaped.
  const getFile = (key: string, extension = FILE_EXTENSION): File =>
    new File(getDirectory(), key.replace(/[^\w-]/g, "_") + extension);

  return {
    async read(key) {
      const file = getFile(key);
      return file.exists ? file.text() : undefined;
    },

    async write(key, value) {
      getDirectory().create({ idempotent: true });
      // Write, then rename: a full disk must not truncate the previous value.
      const temporaryFile = getFile(key, ".tmp");
      temporaryFile.write(value);
      temporaryFile.moveSync(getFile(key), { overwrite: true });
    },

    async remove(key) {
      const file = getFile(key);
      if (file.exists) file.delete();
    },

    async listKeys() {
      const directory = getDirectory();
      if (!directory.exists) return [];
      return directory
        .list()
        .filter(({ name }) => name.endsWith(FILE_EXTENSION))
        .map(({ name }) => name.slice(0, -FILE_EXTENSION.length));
    },
  };
}
