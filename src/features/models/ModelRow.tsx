import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { colors, PORTRAIT_ASPECT_RATIO, radii } from '@/constants/theme';
import type { ModelSummary } from './queries';

interface ModelThumbnailProps {
  model: Pick<ModelSummary, 'cover'>;
  width?: number;
}

export function ModelThumbnail({ model, width = 45 }: ModelThumbnailProps): ReactNode {
  return (
    <RemoteImage
      image={model.cover}
      width={width}
      height={width / PORTRAIT_ASPECT_RATIO}
      radius={radii.control}
      style={styles.thumbnail}
    />
  );
}

interface ModelRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  model: Pick<ModelSummary, 'displayName' | 'cover'>;
}

export function ModelRow({ model, ...rowProps }: ModelRowProps): ReactNode {
  return (
    <ListRow title={model.displayName} leading={<ModelThumbnail model={model} />} {...rowProps} />
  );
}

// The default background is a sheet's colour, on which a placeholder would have no edge.
const styles = StyleSheet.create({ thumbnail: { backgroundColor: colors.input } });
