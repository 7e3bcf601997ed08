import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Field } from '@/components/forms/Field';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { ArticleCover } from '@/features/insider/ArticleCover';
import type { ArticleImage } from '@/features/insider/types';
import { usePhotoUpload } from './use-photo-upload';

const PLACEHOLDER_HEIGHT = 148;
// A portrait cover is cropped, so that the headline below it stays in view.
const MAX_COVER_HEIGHT_RATIO = 3 / 4;

interface PhotoFieldProps {
  /** The form field that holds the image's id. */
  name: string;
  /** A body photo has no label, because its block's header names it. */
  usage: 'cover' | 'photo';
  articleId: string;
  /** The article's uploads. */
  images: ArticleImage[];
}

export function PhotoField({ name, usage, articleId, images }: PhotoFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  const { progress, errorMessage, choosePhoto, retryUpload } = usePhotoUpload(articleId, onChange);
  const [width, setWidth] = useState(0);
  const image = images.find(({ id }) => id === value);
  const maxHeight = usage === 'cover' ? width * MAX_COVER_HEIGHT_RATIO : Infinity;
  const height = image ? Math.min(maxHeight, (width * image.height) / image.width) : 0;
  const isUploading = progress !== null;
  const actionLabel = `${value ? 'Replace' : 'Choose'} ${usage}`;

  function renderContent(): ReactNode {
    if (image && width > 0 && !isUploading) {
      return (
        <>
          <ArticleCover cover={image} width={width} height={height} />
          <View style={styles.replaceLabel}>
            <ImagePlus size={16} color={colors.textPrimary} />
            <Text variant="label">Replace</Text>
          </View>
        </>
      );
    }
    return (
      <View
        style={[
          styles.placeholder,
          { minHeight: Math.max(height, PLACEHOLDER_HEIGHT) },
          error && styles.invalid,
        ]}
      >
        {isUploading ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <ImagePlus size={28} strokeWidth={1.5} color={colors.accent} />
        )}
        <Text variant="label" color="textSecondary">
          {isUploading ? `Uploading ${Math.round(progress * 100)}%` : actionLabel}
        </Text>
      </View>
    );
  }

  return (
    <Field
      label={usage === 'cover' ? 'Cover' : undefined}
      error={errorMessage ? undefined : error?.message}
      focusRef={ref}
    >
      <Touchable
        aria-label={actionLabel}
        aria-busy={isUploading}
        disabled={isUploading}
        onPress={choosePhoto}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {renderContent()}
      </Touchable>
      {errorMessage ? (
        <Notice
          tone="danger"
          message={errorMessage}
          action={retryUpload && { label: 'Retry', onPress: retryUpload }}
        />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.photo,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.danger },
  replaceLabel: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.canvasOverlay,
  },
});
