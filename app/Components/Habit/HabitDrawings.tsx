import { Circle, Path, Rect } from 'react-native-svg';

import { Accent, Drawing } from '../Drawings/Drawing';

const FLAME = 'M68 6c2 13 22 21 22 39a20 20 0 0 1-40 0c0-7 3-12 7-16 1 4 3 6 5 7-2-11 0-22 6-30z';

/** A flame over a chain of days, whose next link is still open. */
export function StreakDrawing() {
  return (
    <Drawing>
      <Accent>
        <Path d={FLAME} />
      </Accent>
      <Circle cx={24} cy={98} r={17} />
      <Circle cx={70} cy={98} r={17} />
      <Circle cx={116} cy={98} r={17} strokeDasharray="3.7 7" />
      <Path d="M17 98l5 5 9-10M63 98l5 5 9-10M41 98h12M87 98h6" />
    </Drawing>
  );
}

/** A flame above an open box. */
export function KeptFlameDrawing() {
  return (
    <Drawing>
      <Accent>
        <Path d={FLAME} transform="translate(21 0) scale(0.7)" strokeWidth={5} />
      </Accent>
      <Rect x={22} y={56} width={96} height={18} rx={6} />
      <Path d="M30 74v34a10 10 0 0 0 10 10h60a10 10 0 0 0 10-10V74M58 92h24" />
    </Drawing>
  );
}
