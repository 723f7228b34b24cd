import { Directory, File, Paths } from 'expo-file-system';
import { randomId } from './randomId';

const root = (): Directory => new Directory(Paths.cache, 'private');

export interface PrivateFile {
  uri: string;
  erase: () => void;
}

function eraseFolder(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** A short-lived copy, for a native view or another app that can only read from disk. */
export function writePrivateFile(name: string, content: string | Uint8Array): PrivateFile {
  const folder = new Directory(root(), randomId());
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  file.write(content);
  return { uri: file.uri, erase: () => eraseFolder(folder) };
}

/** Also removes copies that were left when the app was killed. */
export const erasePrivateFiles = async (): Promise<void> => eraseFolder(root());
