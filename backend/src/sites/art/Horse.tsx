import type { VNode } from 'preact';

const BODY = `M160 11l3-11 6 12c7 4 13 15 20 26 4 6 7 10 5 14-2 5-9 6-13 2-4-5-9-7-14-10-4-2-6-5-7-7-5 9-7 21-10 33-1 8 0 16-7 25
-1 11-3 21-4 29 1 4 0 7-1 10v18c1 4 4 7 6 13h-10c-1-5-3-8-2-13v-20c-2-10-3-22-5-31-15 4-33 3-49-5-3-1-6 0-8 4-4 8-10 14-14 22
-2 5-1 12-1 18l1 13c2 4 4 7 6 12h-10c-1-5-4-8-3-13l-2-20c-1-4-3-8-2-12 3-8 1-16-3-24-6-10-7-20-5-30-7 4-7 18-7 30s-2 22-10 30
c-3-14-2-28 0-42 2-16 8-28 22-30 10-8 24-8 36-4s24 3 34-3c10-9 20-27 38-34z`;
const FAR_LEGS = `M136 84l22 24c3 3 3 6 1 9l-9 17c-2 4-5 6-10 9l-4-7c4-2 7-3 9-6l6-16-24-14z
M58 90l22 4c-1 10-5 18-8 27 0 6 3 12 5 18l5 13c3 4 6 7 9 13h-10c-2-5-5-8-6-12l-9-21c-2-3-4-6-4-10z`;

/** A horse facing right, 165 high before `scale`, with its hooves at `x`, `y`. */
export function Horse({ x, y, scale, fill }: { x: number; y: number; scale: number; fill: string }): VNode {
  return (
    <g transform={`translate(${x} ${y}) scale(${scale}) translate(-100 -165)`} fill={fill}>
      <path d={FAR_LEGS} />
      <path d={BODY} />
    </g>
  );
}
