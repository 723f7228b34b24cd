import { PAPERS, type PaperFile } from '@equestrian/core/api/papers';
import { fetchFile } from '../../services/documents';
import { saveToDevice } from '../saveToDevice';
import { useWrite, type Write } from '../useWrite';

/** A class or a whole event. */
export interface PaperScope {
  owner: 'classes' | 'events';
  id: string;
  name: string;
}

const LONGEST_NAME = 60;

/** Has the server make a file, then saves it. */
export function usePaper({ owner, id, name }: PaperScope, file: PaperFile): Write<void> {
  async function fetchAndSave(): Promise<void> {
    const content = await fetchFile(`/${owner}/${id}/${file}`);
    // Cut here, so that a long name never loses the words that tell the files apart.
    const start = [...name].slice(0, LONGEST_NAME).join('');
    saveToDevice({ name: `${start} ${file.replace('-', ' ')}`, type: PAPERS[file].type, content });
  }
  return useWrite(fetchAndSave, { refresh: false });
}
