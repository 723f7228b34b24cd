export interface PickedFile {
  name: string;
  /** In bytes, if the device says. */
  size: number | undefined;
  /** For `FormData.append`. */
  part: Blob;
}
