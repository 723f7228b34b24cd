import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickedFile';

/** Larger than any upload, so a file past it is only ever refused. */
const COPY_LIMIT = 50 * 1024 * 1024;

export async function pickFile(types: string[]): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type: types, base64: false })).assets?.[0]?.file;
  if (!file) return null;
  const { name, size, type } = file;
  // A browser cannot send a file that has been saved again since it was picked, so send a copy.
  return { name, size, part: size > COPY_LIMIT ? file : new File([await file.arrayBuffer()], name, { type }) };
}
