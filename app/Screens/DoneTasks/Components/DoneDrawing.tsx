import { Accent, Drawing } from '@Components/Drawings/Drawing';
import { Circle, Path, Rect } from 'react-native-svg';

export function DoneDrawing() {
  return (
    <Drawing>
      <Rect x={14} y={82} width={112} height={31} rx={8} />
      <Rect x={14} y={42} width={112} height={31} rx={8} strokeDasharray="4 7" />
      <Accent>
        <Circle cx={70} cy={32} r={24} />
        <Path d="M59 33l8 8 15-17" />
      </Accent>
    </Drawing>
  );
}
