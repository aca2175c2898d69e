import { Rect } from 'react-native-svg';

import { Accent, Drawing } from './Drawing';

const BRICK = { width: 58, height: 31, rx: 8 };

export function BricksDrawing() {
  return (
    <Drawing>
      <Rect {...BRICK} x={8} y={82} />
      <Rect {...BRICK} x={74} y={82} />
      <Rect {...BRICK} x={40} y={44} strokeDasharray="4 7" />
      <Accent>
        <Rect {...BRICK} x={60} y={9} transform="rotate(8 89 24)" />
      </Accent>
    </Drawing>
  );
}
