import { Asset } from 'expo-asset';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points expo-camera's browser reader at the app's own copy of its WebAssembly, instead of a CDN. */
export async function prepareQrReader(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: getReaderWasmUrl } });
}

function getReaderWasmUrl(): string {
  return Asset.fromModule(readerWasm).uri;
}
