import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import HTMLView from 'react-native-htmlview';
import { Text } from '@/components/ui/Text';
import { useOpenLink } from '@/components/ui/use-open-link';
import { colors, fonts, typography } from '@/constants/theme';
import { convertSpansToHtml } from './span-html';
import type { ArticleSpan } from './types';

type Variant = keyof typeof textStyles;

// Each weight and slant is a font of its own; iOS does not derive one from another.
const ITALIC: TextStyle = { fontFamily: fonts.serifItalic };
const LINK: TextStyle = { color: colors.accent, textDecorationLine: 'underline' };
const SANS_TAG_STYLES = { em: ITALIC, a: LINK, strong: { fontFamily: fonts.sansSemibold } };
// The serif has one weight, so bold is shown by colour.
const SERIF_TAG_STYLES = { em: ITALIC, a: LINK, strong: { color: colors.accent } };

function TagText(props: TextProps): ReactNode {
  return <NativeText role={props.onPress ? 'link' : undefined} {...props} />;
}

interface RichTextProps {
  spans: ArticleSpan[];
  variant?: Variant;
}

/** One passage with its bold, italic and links. */
export function RichText({ spans, variant = 'body' }: RichTextProps): ReactNode {
  const openLink = useOpenLink();
  return (
    <Text
      role={variant === 'heading' ? 'heading' : undefined}
      selectable
      style={textStyles[variant]}
    >
      <HTMLView
        value={convertSpansToHtml(spans)}
        stylesheet={
          variant === 'heading' || variant === 'quote' ? SERIF_TAG_STYLES : SANS_TAG_STYLES
        }
        RootComponent={NativeText}
        NodeComponent={TagText}
        onLinkPress={openLink}
      />
    </Text>
  );
}

export const textStyles = StyleSheet.create({
  body: { fontSize: 18, lineHeight: 29 },
  lead: { fontSize: 20, lineHeight: 31 },
  heading: { ...typography.heading, fontSize: 26, lineHeight: 33 },
  quote: { ...typography.heading, fontSize: 24, lineHeight: 33 },
});
