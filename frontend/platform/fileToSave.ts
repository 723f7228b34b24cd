export interface FileToSave {
  /** With its extension. */
  name: string;
  /** Such as `application/pdf`. */
  type: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** `offered` when the system took over and does not say what the person chose. */
export type SaveOutcome = 'saved' | 'offered' | 'cancelled';

const LONGEST_NAME = 80;

/** A name that every file system takes, keeping the extension. */
export function safeFileName(name: string): string {
  const tidy = name.replace(/[\\/:*?"<>|%#\s]+/g, ' ').replace(/^[. ]+/, '');
  const dot = tidy.includes('.') ? tidy.lastIndexOf('.') : tidy.length;
  return [...tidy.slice(0, dot)].slice(0, LONGEST_NAME).join('').trim() + tidy.slice(dot);
}
