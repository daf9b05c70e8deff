import { LIMITS } from '@superapp/domain/limits.ts';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { ApiError } from '../../api/api-error.ts';
import type { LocalFile } from '../services.ts';

/** Offers files of every type, because platforms disagree on the media type of CSV. The server checks the content. */
export async function pickFile(
  readBytes: (asset: DocumentPickerAsset) => Promise<Uint8Array>,
): Promise<LocalFile | 'cancelled'> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return 'cancelled';
  if ((asset.size ?? 0) > LIMITS.spreadsheetBytes)
    throw new ApiError('spreadsheet_too_large', `size=${asset.size} exceeds ${LIMITS.spreadsheetBytes} bytes`);
  return { name: asset.name, bytes: await readBytes(asset) };
}
