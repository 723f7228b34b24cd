import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { safeFileName, type FileToSave, type SaveOutcome } from './fileToSave';
import { writePrivateFile } from './privateFiles';

async function saveInChosenFolder({ name, type, content }: FileToSave): Promise<SaveOutcome> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  if (!folder) return 'cancelled';
  folder.createFile(name, type).write(content);
  return 'saved';
}

async function offerShareSheet({ name, type, content }: FileToSave): Promise<SaveOutcome> {
  const copy = writePrivateFile(name, content);
  await shareAsync(copy.uri, { mimeType: type }).finally(copy.erase);
  return 'offered';
}

/** Android's share sheet has no "Save to Files", so there the person picks a folder. */
export function saveFile(file: FileToSave): Promise<SaveOutcome> {
  const save = Platform.OS === 'android' ? saveInChosenFolder : offerShareSheet;
  return save({ ...file, name: safeFileName(file.name) });
}
