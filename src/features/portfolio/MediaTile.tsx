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
import { useHasUnsentWrite } from './unsent-writes';

const BADGE_INSET = 6;

interface TileBadge {
  label: string;
  color: ColorName;
  background: ColorName;
}

const COVER_BADGE: TileBadge = { label: 'Cover', color: 'canvas', background: 'textPrimary' };
const STATUS_BADGES: Partial<Record<Media['status'], TileBadge>> = {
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
  const hasUnsentWrite = useHasUnsentWrite(item);
  const badge = isCover ? COVER_BADGE : STATUS_BADGES[item.status];
  const label = [positionLabel, badge?.label, hasUnsentWrite && 'Waiting to send']
    .filter(Boolean)
    .join(', ');

  return (
    <TileButton label={label} {...handlers}>
      <RemoteImage image={item} {...size}>
        {item.status === 'rejected' && <View style={[StyleSheet.absoluteFill, styles.overlay]} />}
        {badge && (
          <View
            style={[
              styles.pill,
              styles.badge,
              item.durationSec !== null && styles.videoBadge,
              { backgroundColor: colors[badge.background] },
            ]}
          >
            <Text variant="badge" color={badge.color} numberOfLines={1}>
              {badge.label}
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

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.scrim },
  pill: {
    position: 'absolute',
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.canvasOverlay,
  },
  // The border keeps the light cover badge distinct on a white photo.
  badge: {
    bottom: BADGE_INSET,
    left: BADGE_INSET,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.scrim,
  },
  // Above the duration.
  videoBadge: { bottom: BADGE_INSET + spacing.xl },
  unsent: { top: BADGE_INSET, right: BADGE_INSET },
});
