import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, sizes, spacing, typography } from '@/constants/theme';
import type { ArticleImage } from '@/features/insider/types';
import { BLOCK_TYPES } from './block-types';
import type { ArticleFormValues, BlockType } from './article-form-schema';
import { MarkupInput, type MarkupTargetRef } from './MarkupInput';
import { PhotoField } from './PhotoField';

const SINGLE_LINE_STYLE = { minHeight: sizes.input };

const INPUT_STYLES: Partial<Record<BlockType, TextStyle>> = {
  heading: { ...typography.heading, ...SINGLE_LINE_STYLE },
  quote: typography.heading,
};

export interface BlockContext {
  articleId: string;
  images: ArticleImage[];
  /** Receives the focused markup input, or `null` when another kind of input gains focus. */
  onActivate: (targetRef: MarkupTargetRef | null) => void;
}

interface BlockEditorProps extends BlockContext {
  index: number;
  isLast: boolean;
  onMove: (targetIndex: number) => void;
  onOpenMenu: () => void;
}

export function BlockEditor({
  index,
  isLast,
  onMove,
  onOpenMenu,
  articleId,
  images,
  onActivate,
}: BlockEditorProps): ReactNode {
  const name = `blocks.${index}` as const;
  const type = useWatch<ArticleFormValues, `blocks.${number}.type`>({ name: `${name}.type` });
  const { label, icon: Icon, placeholder } = BLOCK_TYPES[type];
  const blockName = `block ${index + 1}`;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon size={16} color={colors.accent} />
        <Text variant="overline" color="textSecondary" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <IconButton
          icon={ArrowUp}
          label={`Move ${blockName} up`}
          variant="plain"
          color="textSecondary"
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={`Move ${blockName} down`}
          variant="plain"
          color="textSecondary"
          isDisabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon={Ellipsis}
          label={`Options for ${blockName}`}
          variant="plain"
          color="textSecondary"
          onPress={onOpenMenu}
        />
      </View>
      {type === 'image' ? (
        <>
          <PhotoField
            name={`${name}.imageId`}
            usage="photo"
            articleId={articleId}
            images={images}
          />
          <TextField
            name={`${name}.text`}
            label="Caption"
            isOptional
            placeholder={placeholder}
            multiline
            submitBehavior="blurAndSubmit"
            style={SINGLE_LINE_STYLE}
            onFocus={() => onActivate(null)}
          />
        </>
      ) : (
        <MarkupInput
          name={`${name}.text`}
          aria-label={`${label}, ${blockName}`}
          placeholder={placeholder}
          style={INPUT_STYLES[type]}
          onActivate={onActivate}
        />
      )}
      {type === 'quote' && (
        <TextField
          name={`${name}.attribution`}
          label="Said by"
          isOptional
          autoCapitalize="words"
          onFocus={() => onActivate(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  label: { flex: 1, marginLeft: spacing.sm },
});
