import { Children, type ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type StyleProp,
  type TextStyle,
} from 'react-native';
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

export function getMaxFontScale(variant: Variant): number {
  return MAX_FONT_SCALES[variant] ?? 2;
}

// The Unicode blocks from Devanagari to Malayalam, which the phone draws in a fallback font.
const INDIC_SCRIPT_PATTERN = /[\u0900-\u0D7F]/;
const INDIC_LINE_HEIGHT_RATIO = 1.5;

function hasIndicScript(children: ReactNode): boolean {
  return Children.toArray(children).some(
    (child) => typeof child === 'string' && INDIC_SCRIPT_PATTERN.test(child),
  );
}

/** A tight line height clips vowel signs, and letter spacing separates joined letters. */
function getIndicStyle(style: StyleProp<TextStyle>): TextStyle {
  const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style);
  return {
    lineHeight: Math.max(lineHeight, Math.ceil(fontSize * INDIC_LINE_HEIGHT_RATIO)),
    letterSpacing: 0,
  };
}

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
  const textStyle = [typography[variant], { color: colors[color], textAlign: align }, style];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[textStyle, hasIndicScript(props.children) && getIndicStyle(textStyle)]}
      {...props}
    />
  );
}
