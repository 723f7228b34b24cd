import type { SiteLayout } from '@equestrian/core/api/sites';
import { mix, type SitePalette } from '@equestrian/core/sites/colours';
import type { ComponentChildren, VNode } from 'preact';
import { Horse } from './Horse';

interface Painted {
  palette: SitePalette;
}

/** Fills its box whatever the shape, so whatever matters is drawn near the middle. */
export function Canvas({ size, children }: { size: [number, number]; children: ComponentChildren }): VNode {
  return (
    <svg
      xmlns="http://www.w3.org/2000/svg"
      viewBox={`0 0 ${size.join(' ')}`}
      preserveAspectRatio="xMidYMid slice"
      aria-hidden="true"
    >
      {children}
    </svg>
  );
}

const CANOPY = [
  [-52, -128, 40, 17],
  [-8, -166, 46, 20],
  [44, -140, 40, 18],
  [66, -104, 28, 12],
  [-24, -146, 34, 16],
  [-70, -110, 24, 10],
  [22, -180, 26, 12],
];

function GumTree({ x, y, scale, fill }: { x: number; y: number; scale: number; fill: string }): VNode {
  return (
    <g transform={`translate(${x} ${y}) scale(${scale})`} fill={fill}>
      <path d="M-8 0c5-30 3-50 0-66-12-20-32-34-44-60l4-2c12 22 28 34 42 48-2-28-4-52-2-82h5c0 24 2 44 5 64 14-10 28-24 38-42l4 2C34-116 18-100 4-86v16c22-6 42-16 58-34l3 3C48-80 26-68 5-60 4-40 5-20 10 0z" />
      {CANOPY.map(([cx, cy, rx, ry]) => (
        <ellipse cx={cx} cy={cy} rx={rx} ry={ry} />
      ))}
    </g>
  );
}

/** A mare and foal behind a post-and-rail fence, with the ranges beyond. */
function Paddock({ palette: { brand, accent, deep } }: Painted): VNode {
  const haze = (share: number): string => mix(mix(brand, deep, 0.25), '#ffffff', share);
  return (
    <Canvas size={[1600, 420]}>
      <path d="M0 0h1600v420H0z" fill={mix(accent, '#ffffff', 0.8)} />
      <circle cx="900" cy="178" r="150" fill={mix(accent, '#ffffff', 0.66)} />
      <circle cx="900" cy="178" r="96" fill={mix(accent, '#ffffff', 0.25)} />
      <path
        d="M0 190c90-30 150-70 250-62s130 50 230 44 130-34 220 0 170 66 290 44 170-86 290-78 200 60 320 40v242H0z"
        fill={haze(0.7)}
      />
      <path d="M0 236c140-40 260-30 400 4s280 34 420 18 300-50 460-36 220 30 320 14v184H0z" fill={haze(0.52)} />
      <GumTree x={250} y={300} scale={0.55} fill={haze(0.3)} />
      <GumTree x={1400} y={290} scale={0.6} fill={haze(0.3)} />
      <GumTree x={1490} y={296} scale={0.42} fill={haze(0.3)} />
      <path d="M0 300c200-34 380 10 620 6s420-10 600-22 280 0 380 14v122H0z" fill={haze(0.3)} />
      <path d="M0 372c260-20 480-38 760-36s560 22 840 14v70H0z" fill={haze(0)} />
      <GumTree x={500} y={352} scale={1.5} fill={deep} />
      <GumTree x={1190} y={352} scale={1.05} fill={deep} />
      <Horse x={830} y={342} scale={0.98} fill={deep} />
      <Horse x={680} y={342} scale={0.56} fill={deep} />
      <g fill="none" stroke={haze(0.9)}>
        <path d="M0 378h1600M0 400h1600" stroke-width="6" />
        <path d="M-40 394h1700" stroke-width="56" stroke-dasharray="9 111" />
      </g>
    </Canvas>
  );
}

/** A horse against the chevrons of a set of racing silks. */
function Silks({ palette: { brand, accent, deep, accentOnDeep, onDeep } }: Painted): VNode {
  const stripes = [accent, mix(brand, deep, 0.45), deep];
  return (
    <Canvas size={[800, 500]}>
      <path d="M0 0h800v500H0z" fill={brand} />
      {stripes.map((fill, index) => (
        <path d={`M${80 + index * 52} 0H800V500H${80 + index * 52}l100-250z`} fill={fill} />
      ))}
      <circle cx="520" cy="250" r="165" fill={mix(deep, onDeep, 0.08)} />
      <Horse x={505} y={380} scale={1.6} fill={accentOnDeep} />
    </Canvas>
  );
}

/** What a site shows until the club uploads a banner, in the club's colours. */
export const DRAWN_BANNERS: Record<SiteLayout, (props: Painted) => VNode> = { classic: Paddock, bold: Silks };

export function Icon({ palette }: Painted): VNode {
  return (
    <Canvas size={[64, 64]}>
      <rect width="64" height="64" rx="12" fill={palette.brand} />
      <Horse x={30} y={55} scale={0.28} fill={palette.onBrand} />
    </Canvas>
  );
}
