import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';
import sharp from 'sharp';

/** One of our own drawings as a PNG, cropped to fill the size. */
export function rasterise(drawing: VNode, width: number, height: number): Promise<Buffer> {
  return sharp(Buffer.from(render(drawing)))
    .resize(width, height)
    .png()
    .toBuffer();
}
