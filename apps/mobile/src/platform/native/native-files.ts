import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { pickFile } from '../expo/pick-file.ts';
import type { AppServices } from '../services.ts';

export const NATIVE_FILES: Pick<AppServices, 'pickFile' | 'saveFile'> = {
  pickFile: () => pickFile(({ uri }) => new File(uri).bytes()),
  async saveFile({ name, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri);
  },
};
