/** The coordinate space of every stored signature. */
export const SIGNATURE_BOX = { width: 600, height: 200 } as const;
