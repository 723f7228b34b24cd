import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickedFile';

/** Null when the person cancels. `types` holds media types, and extensions such as ".csv" for a browser. */
export async function pickFile(types: string[]): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: types.filter((type) => type.includes('/')) })).assets?.[0];
  if (!asset) return null;
  const { name, size, uri, mimeType = 'application/octet-stream' } = asset;
  // React Native's FormData takes a description of the file, and reads it while sending.
  return { name, size, part: { uri, name, type: mimeType } as unknown as Blob };
}
