import { Directory, File, Paths } from 'expo-file-system';

export type Jpeg = Uint8Array<ArrayBuffer>;

// The cache folder is left out of the phone's cloud backups.
const folderOf = (userId: string): Directory => new Directory(Paths.cache, 'photos', userId);
const fileOf = (userId: string, name: string): File => new File(folderOf(userId), `${name}.jpg`);

/** Each person's photos on this device. `find` and `save` give an address that can be drawn. */
export const photoFiles = {
  async find(userId: string, name: string): Promise<string | null> {
    const file = fileOf(userId, name);
    return file.exists ? file.uri : null;
  },
  async read(uri: string): Promise<Jpeg> {
    return new File(uri).bytes();
  },
  async save(userId: string, name: string, jpeg: Jpeg): Promise<string> {
    folderOf(userId).create({ intermediates: true, idempotent: true });
    const file = fileOf(userId, name);
    file.write(jpeg);
    return file.uri;
  },
  async remove(userId: string, name: string): Promise<void> {
    const file = fileOf(userId, name);
    if (file.exists) file.delete();
  },
  async erase(userId: string): Promise<void> {
    const folder = folderOf(userId);
    if (folder.exists) folder.delete();
  },
};
