import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography, type ColorName } from '@/constants/theme';

type Variant = keyof typeof typography;

// Type that is already large, or that sits in a fixed space, follows the system size only so far.
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  display: 1.2,
  title: 1.3,
  reference: 1.1,
  tab: 1.2,
  heading: 1.5,
  overline: 1.5,
  badge: 1.5,
};

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
