import { Circle, Path, Rect } from 'react-native-svg';

import { Accent, Drawing } from './Drawing';

export function LensDrawing() {
  return (
    <Drawing>
      <Rect x={12} y={16} width={100} height={31} rx={8} />
      <Rect x={12} y={56} width={72} height={31} rx={8} strokeDasharray="4 7" />
      <Accent>
        <Circle cx={92} cy={76} r={23} />
        <Path d="M109 93l18 18" />
      </Accent>
    </Drawing>
  );
}
