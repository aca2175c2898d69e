import { FLAT_WINDOW, SHORT_WINDOW, WIDE_WINDOW } from '@Constants/Layout';
import { OWN_TEXT_SCALE } from '@Services/textScale';
import { useWindowDimensions } from 'react-native';

export function useWindow() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    wide: width >= WIDE_WINDOW,
    short: height < SHORT_WINDOW,
    flat: height < Math.min(FLAT_WINDOW, width),
    textScale: fontScale * OWN_TEXT_SCALE,
  };
}
