import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { pickFile } from '../expo/pick-file.ts';
import type { AppServices } from '../services.ts';

export const BROWSER_FILES: Pick<AppServices, 'pickFile' | 'saveFile'> = {
  pickFile: () => pickFile(async ({ file }) => new Uint8Array(await new Response(file).arrayBuffer())),
  async saveFile({ name, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    // The browser reads the URL after the click returns.
    setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  },
};
