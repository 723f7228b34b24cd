import { decodeQR } from 'qr/decode.js';

/** A phone's photograph has far more pixels than a code needs. */
const LONGEST_SIDE = 1920;

let canvas: HTMLCanvasElement | undefined;

/** expo-camera's web decoder comes from a CDN, so the app carries its own. Null when no code can be read in `timeLimit` milliseconds. */
export function readQr(source: CanvasImageSource, width: number, height: number, timeLimit: number): string | null {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  canvas ??= document.createElement('canvas');
  [canvas.width, canvas.height] = [Math.round(width * scale), Math.round(height * scale)];
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) return null;
  try {
    context.drawImage(source, 0, 0, canvas.width, canvas.height);
    return decodeQR(context.getImageData(0, 0, canvas.width, canvas.height), { effort: Infinity, timeLimit });
  } catch {
    return null;
  }
}
