/** A phone has no other tabs. */
export const onOtherTabChange =
  (_listener: () => void): (() => void) =>
  () =>
    undefined;
