import type { File } from 'expo-file-system';
import type { FileStorage } from '../services.ts';

type DeviceFile = Pick<File, 'exists' | 'bytes' | 'create' | 'write' | 'delete'>;

/** expo-file-system writes and deletes synchronously, so its exceptions are converted to rejections. */
export function createNativeFileStorage(openFile: (name: string) => DeviceFile): FileStorage {
  const loadFile = (name: string): Promise<DeviceFile> => Promise.resolve(name).then(openFile);
  return {
    async readFile(name) {
      const file = await loadFile(name);
      return file.exists ? file.bytes() : undefined;
    },
    async writeFile(name, bytes) {
      const file = await loadFile(name);
      file.create({ overwrite: true });
      file.write(bytes);
    },
    async deleteFile(name) {
      const file = await loadFile(name);
      if (file.exists) file.delete();
    },
  };
}
