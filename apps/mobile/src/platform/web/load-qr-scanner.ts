import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';
import { QrScanner } from '../expo/qr-scanner.tsx';

/** Points expo-camera's decoder at the app's own copy of its WebAssembly module. Its default is a CDN. */
export async function loadQrScanner(): Promise<typeof QrScanner> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });
  return QrScanner;
}
