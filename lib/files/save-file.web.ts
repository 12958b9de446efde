import type { BinaryOutput } from '@/contract/schemas';

// Safari cancels a download whose URL is revoked before it has started.
const REVOKE_DELAY_MS = 60_000;

/** A browser has no share sheet for local files, so it downloads the file. */
export async function saveFile(fileName: string, { bytes, contentType }: BinaryOutput): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: contentType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}
