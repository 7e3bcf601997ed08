import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomClearance } from '../use-bottom-clearance';

afterEach(() => jest.restoreAllMocks());

test.each([
  { platform: 'android', bottomInset: 48, expectedClearance: 60 },
  { platform: 'ios', bottomInset: 34, expectedClearance: 34 },
  { platform: 'ios', bottomInset: 0, expectedClearance: 12 },
])(
  'an inset of $bottomInset on $platform needs a clearance of $expectedClearance',
  ({ platform, bottomInset, expectedClearance }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    useSafeAreaInsets.mockReturnValueOnce({ bottom: bottomInset });

    expect(renderHook(useBottomClearance).result.current).toBe(expectedClearance);
  },
);
