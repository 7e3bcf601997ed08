import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 640;

/** True where full-size artwork would push a screen's content or main action out of view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
}
