import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, type ColorName } from '@/constants/theme';

interface LogoMarkProps {
  height: number;
  color?: ColorName;
}

export function LogoMark({ height, color = 'accent' }: LogoMarkProps): ReactNode {
  return (
    <Svg viewBox="0 0 64 80" width={height * 0.8} height={height} fill={colors[color]} aria-hidden>
      <Path
        d="M6 77V38c0-7 3-10 7-11 0-7 4-11 9-11 2-6 6-8 10-13 4 5 8 7 10 13 5 0 9 4 9 11 4 1 7 4 7 11v39z"
        fill="none"
        stroke={colors[color]}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Circle cx={32} cy={42} r={8} />
      <Path d="M17 77c0-14 6-21 15-21s15 7 15 21z" />
    </Svg>
  );
}
