import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 700;

/** `isNarrow` describes the phone, whichever way it is held. */
export function useWindowClass(): { isNarrow: boolean; isShort: boolean; isLandscape: boolean } {
  const { width, height } = useWindowDimensions();
  return {
    isNarrow: Math.min(width, height) < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    isLandscape: width > height,
  };
}
