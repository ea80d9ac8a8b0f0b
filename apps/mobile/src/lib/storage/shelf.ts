import { Directory, File, Paths } from "expo-file-system";

/** Named texts that are too large for async storage, which Android caps at 6 MB in all. */
export interface Shelf {
  read(name: string): Promise<string | undefined>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}

/** A folder of files. It is among the documents, since the system may empty its cache folder. */
export function openShelf(shelfName: string): Shelf {
  const folder = (): Directory => new Directory(Paths.document, shelfName);
  return {
    async read(name) {
      const file = new File(folder(), name);
      return file.exists ? file.text() : undefined;
    },
    async write(name, text) {
      folder().create({ idempotent: true });
      // Written aside first, so that a full disk cannot cut the earlier copy short.
      const draft = new File(folder(), `${name}.draft`);
      draft.write(text);
      draft.moveSync(new File(folder(), name), { overwrite: true });
    },
    async remove(name) {
      const file = new File(folder(), name);
      if (file.exists) file.delete();
    },
    names: async () =>
      folder().exists
        ? folder()
            .list()
            .map((entry) => entry.name)
        : [],
  };
}
