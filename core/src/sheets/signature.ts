/** The coordinate space of every stored signature. */
export const SIGNATURE_BOX = { width: 600, height: 200 } as const;

/** Stands for the signature of a judge who cannot draw one. Their name is always printed beside it. */
export const TICK_SIGNATURE = 'M240 105L285 150L370 50';
