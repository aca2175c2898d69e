import { Path, Rect } from 'react-native-svg';

import { Accent, Drawing } from './Drawing';

export function TrayDrawing() {
  return (
    <Drawing>
      <Path d="M12 80h34a5 5 0 0 1 5 4 10 10 0 0 0 10 8h18a10 10 0 0 0 10-8 5 5 0 0 1 5-4h34v23a10 10 0 0 1-10 10H22a10 10 0 0 1-10-10z" />
      <Path d="M12 80l13-22a9 9 0 0 1 8-4M128 80l-13-22a9 9 0 0 0-8-4" />
      <Path d="M41 54h60" strokeDasharray="4 7" />
      <Accent>
        <Rect x={41} y={8} width={58} height={31} rx={8} transform="rotate(-8 70 23)" />
      </Accent>
    </Drawing>
  );
}
