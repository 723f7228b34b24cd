import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { PickedFile } from './pickedFile';

/** Null when the person cancels. The system's picker needs no permission. */
export async function pickPicture(): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // An iPhone would otherwise hand over HEIC, which the server cannot read.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const name = asset.fileName ?? 'picture.jpg';
  // Only a browser gives a File. React Native's FormData takes a description of one.
  const part = asset.file ?? ({ uri: asset.uri, name, type: asset.mimeType ?? 'image/jpeg' } as unknown as Blob);
  return { name, size: asset.fileSize, part };
}
