import {
  UPLOAD_LIMITS,
  type DocumentChange,
  type FileKind,
  type SiteFile,
  type UploadQuery,
} from '@equestrian/core/api/siteFiles';
import type { PickedFile } from '../../platform/pickedFile';
import { pickPicture } from '../../platform/picturePicker';
import { changeDocument, deleteFile, fetchFiles, uploadFile } from '../../services/website';
import { showToast } from '../../store/toast';
import { useRead, type Read } from '../useRead';
import { useWrite, type Write } from '../useWrite';

export const useSiteFiles = (orgId: string, kind: FileKind): Read<SiteFile[]> =>
  useRead(['site-files', orgId, kind], () => fetchFiles(orgId, kind));
export const useChangeDocument = (id: string): Write<DocumentChange> =>
  useWrite((change: DocumentChange) => changeDocument(id, change));
export const useDeleteFile = (): Write<string> => useWrite(deleteFile, { success: 'Deleted.' });

/** A file past the limit is refused before any of it is sent. */
export const useUpload = (orgId: string): Write<UploadQuery & { file: PickedFile }, SiteFile> =>
  useWrite(async ({ file, ...query }) => {
    const limit = UPLOAD_LIMITS[query.kind];
    if ((file.size ?? 0) > limit.bytes) throw new Error(limit.refusal);
    return uploadFile(orgId, file, query);
  });

interface PictureUpload extends Pick<Write<never>, 'busy' | 'disabled'> {
  choose: (onUploaded: (picture: SiteFile) => void) => void;
}

export function usePictureUpload(orgId: string): PictureUpload {
  const { send, busy, disabled } = useUpload(orgId);
  const choose: PictureUpload['choose'] = (onUploaded) =>
    void pickPicture().then(
      (file) => file && send({ file, kind: 'picture', membersOnly: false }, onUploaded),
      () => showToast('That file could not be opened as a picture. Choose a JPEG, PNG or WebP.', 'error'),
    );
  return { choose, busy, disabled };
}
