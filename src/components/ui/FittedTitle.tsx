import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { typography } from '@/constants/theme';
import { getMaxFontScale, Text, type TextProps } from './Text';

// The mean advance of DM Serif Display's capitals; lower case is narrower.
const CHARACTER_WIDTH_EM = 0.62;
const MIN_FONT_SIZE = typography.heading.fontSize;

interface FittedTitleProps extends Omit<TextProps, 'onLayout'> {
  variant: 'display' | 'title';
  children: string;
}

function getLongestWordLength(text: string): number {
  return Math.max(...text.split(/[\s-]/).map((word) => word.length));
}

/**
 * A large title that shrinks until its longest word fits on a line. Its width must come from its
 * container, not from its text.
 */
export function FittedTitle({ style, ...props }: FittedTitleProps): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale(props.variant));
  const fullSize = typography[props.variant];
  const wordWidthEm = getLongestWordLength(props.children) * CHARACTER_WIDTH_EM * fontScale;
  const fittedFontSize = Math.max(Math.floor(width / wordWidthEm), MIN_FONT_SIZE);
  const fontSize = Math.min(fittedFontSize, fullSize.fontSize);
  const lineHeight = fontSize + fullSize.lineHeight - fullSize.fontSize;
  return (
    <Text
      {...props}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
      style={[{ fontSize, lineHeight }, style]}
    />
  );
}
