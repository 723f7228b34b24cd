/** A phone closes an app without asking. */
export function warnBeforeClosing(_isUnsafe: () => boolean): () => void {
  return () => undefined;
}
