/** A phone closes an app without asking. */
export const warnBeforeClosing = (_isUnsafe: () => boolean): void => undefined;
