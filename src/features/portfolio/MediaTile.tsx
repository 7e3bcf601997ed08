import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/components/ui/image-source';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing, type ColorName } from '@/constants/theme';
import { DurationBadge } from '@/features/media-viewer/DurationBadge';
import type { Media } from './queries';
import { TileButton } from './TileButton';
import { useHasUnsentWrite } from './use-has-unsent-write';

interface Mark {
  label: string;
  color: ColorName;
  background: ColorName;
}

const COVER_MARK: Mark = { label: 'Cover', color: 'canvas', background: 'textPrimary' };
const STATUS_MARKS: Partial<Record<Media['status'], Mark>> = {
  pending: { label: 'Pending', color: 'accent', background: 'canvasOverlay' },
  rejected: { label: 'Rejected', color: 'danger', background: 'canvasOverlay' },
};

interface MediaTileProps {
  item: Media;
  positionLabel: string;
  isCover: boolean;
  size: Size;
  onPress: () => void;
  onMove: (offset: number) => void;
}

export function MediaTile({
  item,
  positionLabel,
  isCover,
  size,
  ...handlers
}: MediaTileProps): ReactNode {
  const hasUnsentWrite = useHasUnsentWrite(item.id);
  const mark = isCover ? COVER_MARK : STATUS_MARKS[item.status];
  const label = [positionLabel, mark?.label, hasUnsentWrite && 'Waiting to send']
    .filter(Boolean)
    .join(', ');

  return (
    <TileButton label={label} {...handlers}>
      <RemoteImage image={item} {...size}>
        {item.status === 'rejected' && <View style={[StyleSheet.absoluteFill, styles.overlay]} />}
        {mark && (
          <View style={[styles.pill, styles.mark, { backgroundColor: colors[mark.background] }]}>
            <Text variant="badge" color={mark.color} numberOfLines={1}>
              {mark.label}
            </Text>
          </View>
        )}
        {item.durationSec !== null && <DurationBadge durationSec={item.durationSec} />}
        {hasUnsentWrite && (
          <View style={[styles.pill, styles.unsent]}>
            <CloudUpload size={16} color={colors.info} />
          </View>
        )}
      </RemoteImage>
    </TileButton>
  );
}

const INSET = 6;

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.scrim },
  pill: {
    position: 'absolute',
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.canvasOverlay,
  },
  mark: { top: INSET, left: INSET, paddingHorizontal: 10 },
  unsent: { bottom: INSET, right: INSET },
});
