import type { FastifyRequest } from 'fastify';
import { invalid, Refusal } from '../refusal';

export interface Upload {
  bytes: Buffer;
  /** The form's other parts, as text. */
  fileName: string;
  fields: Map<string, string>;
}

/** Reads a multipart form that holds one file, and stops reading once the file passes `limit` bytes. */
export async function readUpload(request: FastifyRequest, limit: number, tooLarge: string): Promise<Upload> {
  const noFile = invalid('file', 'Choose a file. It is sent as the multipart field "file".');
  if (!request.isMultipart()) throw noFile;
  let file: Omit<Upload, 'fields'> | undefined;
  const fields = new Map<string, string>();
  try {
    for await (const part of request.parts({ limits: { fileSize: limit, files: 1, fields: 10 } })) {
      if (part.type === 'file') file = { bytes: await part.toBuffer(), fileName: part.filename ?? '' };
      else fields.set(part.fieldname, typeof part.value === 'string' ? part.value : JSON.stringify(part.value));
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      throw new Refusal(413, 'too-large', tooLarge);
    throw invalid('file', "The upload didn't arrive as one whole file. Try again.");
  }
  if (!file) throw noFile;
  return { ...file, fields };
}
