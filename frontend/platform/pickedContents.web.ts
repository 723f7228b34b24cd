import { SECOND } from '@equestrian/core/time/durations';
import type { PickedFile } from './pickedFile';
import { readQr } from './readQr.web';

export const textOf = ({ part }: PickedFile): Promise<string> => part.text();

export async function codesInPicture({ part }: PickedFile): Promise<string[]> {
  const picture = await createImageBitmap(part);
  const text = readQr(picture, picture.width, picture.height, SECOND);
  picture.close();
  return text ? [text] : [];
}
