import { Accent, Drawing } from '@Components/Drawings/Drawing';
import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import type { FaultKind } from '../types';

const SHAPES: Record<FaultKind, ReactNode> = {
  // A chest of drawers, one of them stuck.
  unopened: (
    <>
      <Rect x={26} y={8} width={88} height={98} rx={12} />
      <Path d="M42 106v8M98 106v8M62 79h16" />
      <Rect x={37} y={63} width={66} height={32} rx={8} />
      <Accent>
        <Rect x={37} y={20} width={66} height={32} rx={8} transform="rotate(-6 70 36)" />
        <Path d="M62 37l16-2" />
      </Accent>
    </>
  ),
  // A phone with an update waiting.
  newer: (
    <>
      <Path d="M72 12H44a12 12 0 0 0-12 12v78a12 12 0 0 0 12 12h40a12 12 0 0 0 12-12V68M56 102h16" />
      <Path d="M46 68h24M46 82h36" strokeDasharray="4 7" />
      <Accent>
        <Circle cx={96} cy={35} r={24} />
        <Path d="M96 46V24M96 24l-9 9M96 24l9 9" />
      </Accent>
    </>
  ),
  // One window in front of another.
  elsewhere: (
    <>
      <Path
        d="M38 44H20a10 10 0 0 0-10 10v48a10 10 0 0 0 10 10h64a10 10 0 0 0 10-10V86"
        strokeDasharray="4 7"
      />
      <Rect x={46} y={10} width={84} height={68} rx={10} />
      <Path d="M46 28h84M57 19h1M66 19h1" />
      <Accent>
        <Rect x={62} y={41} width={52} height={24} rx={7} />
      </Accent>
    </>
  ),
  // A brick that has slipped off the wall.
  crashed: (
    <>
      <Rect x={8} y={82} width={58} height={31} rx={8} />
      <Rect x={16} y={44} width={58} height={31} rx={8} strokeDasharray="4 7" />
      <Path d="M88 34l2-12M103 38l8-10M114 50l12-4" />
      <Accent>
        <Rect x={75} y={68} width={58} height={31} rx={8} transform="rotate(52 104 83)" />
      </Accent>
    </>
  ),
};

export function FaultDrawing({ kind }: { kind: FaultKind }) {
  return <Drawing>{SHAPES[kind]}</Drawing>;
}
