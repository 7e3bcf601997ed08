import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Text } from '@/components/ui/Text';
import { colors, fonts, spacing } from '@/constants/theme';
import { RichText, textStyles } from './RichText';
import type { ArticleBlock, ArticleImage } from './types';

type BlockOfType<Type> = Extract<ArticleBlock, { type: Type }>;

function Quote({ spans, attribution }: BlockOfType<'quote'>): ReactNode {
  return (
    <View style={styles.quote}>
      <RichText spans={spans} variant="quote" />
      {attribution ? (
        <Text variant="label" color="accent">
          {attribution}
        </Text>
      ) : null}
    </View>
  );
}

function List({ items, ordered }: BlockOfType<'list'>): ReactNode {
  return (
    <View role="list" style={styles.list}>
      {items.map((spans, index) => (
        <View key={index} role="listitem" style={styles.listItem}>
          <Text color="accent" style={[textStyles.body, ordered ? styles.number : styles.bullet]}>
            {ordered ? `${index + 1}.` : '•'}
          </Text>
          <View style={styles.listText}>
            <RichText spans={spans} />
          </View>
        </View>
      ))}
    </View>
  );
}

function Figure({ image, caption }: { image: ArticleImage; caption: string }): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.figure}>
      <RemoteImage
        image={image}
        width={width}
        height={(width * image.height) / image.width}
        radius={0}
        style={styles.figureImage}
      />
      {caption ? (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

interface ArticleBodyProps {
  body: ArticleBlock[];
  images: ArticleImage[];
}

export function ArticleBody({ body, images }: ArticleBodyProps): ReactNode {
  function renderBlock(block: ArticleBlock, index: number): ReactNode {
    switch (block.type) {
      case 'paragraph':
        return <RichText key={index} spans={block.spans} variant={index === 0 ? 'lead' : 'body'} />;
      case 'heading':
        return (
          <View key={index} style={styles.heading}>
            <RichText spans={block.spans} variant="heading" />
          </View>
        );
      case 'quote':
        return <Quote key={index} {...block} />;
      case 'list':
        return <List key={index} {...block} />;
      case 'image': {
        const image = images.find(({ id }) => id === block.imageId);
        return image && <Figure key={index} image={image} caption={block.caption} />;
      }
    }
  }

  return <View style={styles.body}>{body.map(renderBlock)}</View>;
}

const styles = StyleSheet.create({
  body: { gap: spacing.gutter },
  heading: { marginTop: spacing.md, marginBottom: -spacing.sm },
  quote: {
    gap: spacing.sm,
    marginVertical: spacing.sm,
    paddingLeft: spacing.gutter,
    borderLeftWidth: 2,
    borderLeftColor: colors.accent,
  },
  list: { gap: spacing.md },
  listItem: { flexDirection: 'row', gap: spacing.xs },
  number: { minWidth: spacing.xl },
  bullet: { minWidth: spacing.lg, fontFamily: fonts.serif },
  listText: { flex: 1 },
  figure: { gap: spacing.md, marginVertical: spacing.sm },
  figureImage: { marginHorizontal: -spacing.gutter },
});
