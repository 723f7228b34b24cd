import { scanFromURLAsync } from 'expo-camera';
import { File } from 'expo-file-system';
import type { PickedFile } from './pickedFile';

const uriOf = ({ part }: PickedFile): string => (part as unknown as { uri: string }).uri;

export const textOf = (file: PickedFile): Promise<string> => new File(uriOf(file)).text();

export async function codesInPicture(picture: PickedFile): Promise<string[]> {
  return (await scanFromURLAsync(uriOf(picture), ['qr'])).map(({ data }) => data);
}
