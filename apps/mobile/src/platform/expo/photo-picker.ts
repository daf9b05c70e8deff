import type * as ImageManipulatorLibrary from 'expo-image-manipulator';
import type * as ImagePickerLibrary from 'expo-image-picker';
import { ApiError } from '../../api/api-error.ts';
import type { AppServices, Photo } from '../services.ts';
import { decodeBase64 } from '../decode-base64.ts';

const MAX_SIDE_PX = 1280;
const JPEG_QUALITY = 0.75;

async function downscalePhoto(
  { ImageManipulator, SaveFormat }: typeof ImageManipulatorLibrary,
  { uri, width, height }: ImagePickerLibrary.ImagePickerAsset,
): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PX)
    context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  return { uri: result.uri, bytes: decodeBase64(result.base64 ?? '') };
}

export function createPhotoPicker(
  picker: typeof ImagePickerLibrary,
  manipulator: typeof ImageManipulatorLibrary,
): AppServices['photoPicker'] {
  /** Rejects with `invalid_image`, as the server would, if the chosen file cannot be decoded. */
  async function pickPhoto(source: 'camera' | 'library'): Promise<Photo | 'cancelled' | 'denied'> {
    if (source === 'camera' && !(await picker.requestCameraPermissionsAsync()).granted) return 'denied';
    const launchPicker = source === 'camera' ? picker.launchCameraAsync : picker.launchImageLibraryAsync;
    try {
      const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
      return asset ? await downscalePhoto(manipulator, asset) : 'cancelled';
    } catch (error) {
      throw new ApiError('invalid_image', `Reading a photo from source=${source} failed: ${String(error)}`);
    }
  }
  return { pickPhoto };
}
