import type { FileKind } from '@equestrian/core/api/siteFiles';
import sharp from 'sharp';
import { invalid } from '../refusal';

const MOST_MEGAPIXELS = 70;

/** The longest side of each copy that is kept. */
const PICTURE_SIZES = { full: 1920, small: 720 };

// Told by their first bytes, so that no other kind of file, least of all an SVG, reaches a decoder.
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC = /^.{4}ftyp(hei|hev|mif1)/s;

export interface StoredUpload {
  content: Buffer;
  smallContent?: Buffer;
  width?: number;
  height?: number;
}

async function asPicture(upload: Buffer): Promise<StoredUpload> {
  const start = upload.toString('latin1', 0, 16);
  if (HEIC.test(start)) {
    const remedy = 'Export it as a JPEG, or on an iPhone choose Settings, Camera, Formats, Most Compatible.';
    throw invalid('file', `That is a HEIC photo, which we can't read. ${remedy}`);
  }
  if (!JPEG_PNG_OR_WEBP.test(start))
    throw invalid(
      'file',
      'A picture must be a JPEG, PNG or WebP. If yours is an SVG or anything else, save it as a PNG.',
    );

  const damaged = (): never => {
    throw invalid('file', 'That picture is damaged or cut short. Save it again, then upload the new copy.');
  };
  const original = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const size = await original.metadata().catch(damaged);
  if (size.width * size.height > MOST_MEGAPIXELS * 1e6)
    throw invalid('file', `A picture can be up to ${MOST_MEGAPIXELS} megapixels. Choose a smaller copy of it.`);

  // sharp writes no metadata unless asked to, so the camera's location goes no further.
  const fit = { fit: 'inside', withoutEnlargement: true } as const;
  const { data, info } = await original
    .rotate()
    .resize(PICTURE_SIZES.full, PICTURE_SIZES.full, fit)
    .webp({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  const smallContent = await sharp(data).resize(PICTURE_SIZES.small, PICTURE_SIZES.small, fit).webp().toBuffer();
  return { content: data, smallContent, width: info.width, height: info.height };
}

/** An upload as it is kept: a picture upright, resized and without metadata; a PDF untouched. */
export async function prepareUpload(kind: FileKind, upload: Buffer): Promise<StoredUpload> {
  if (kind === 'picture') return asPicture(upload);
  // PDF readers allow a little before the header, and some scanners put it there.
  if (!upload.subarray(0, 1024).includes('%PDF-'))
    throw invalid('file', 'A document must be a PDF. In Word or Pages, save or export it as a PDF first.');
  return { content: upload };
}
