import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { OptionRow, type SheetOption } from '@/components/ui/OptionSheet';
import { EqualColumns } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { describeItem } from '@/features/media-viewer/media-labels';
import { MediaPreview } from './MediaPreview';
import type { Media } from './queries';
import type { MediaWrites } from './mutations';

const STATUS_NOTICES = {
  pending: {
    tone: 'accent',
    message: 'Waiting for the agency’s approval. Clients can’t see it yet.',
  },
  rejected: {
    tone: 'danger',
    message: 'The agency didn’t approve this one. Clients can’t see it.',
  },
} as const;

interface MediaSheetProps {
  item: Media;
  index: number;
  itemCount: number;
  isCover: boolean;
  canReview: boolean;
  writes: MediaWrites;
  onMove: (fromIndex: number, toIndex: number) => void;
  onClose: () => void;
}

export function MediaSheet({
  item,
  index,
  itemCount,
  isCover,
  canReview,
  writes,
  onMove,
  onClose,
}: MediaSheetProps): ReactNode {
  const askConfirmation = useConfirmation();
  const { status, kind } = item;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete this ${kind}?`,
      message: `It leaves the portfolio for good.${isCover ? ' The first approved photo becomes the cover.' : ''}`,
      confirmLabel: `Delete ${kind}`,
    });
    if (isConfirmed) await writes.deleteMedia(item);
  }

  const canBeCover = status === 'approved' && item.variants.length > 0 && !isCover;
  const options: (SheetOption | false)[] = [
    canBeCover && { label: 'Set as cover', icon: Star, onPress: () => writes.setCover(item) },
    canReview &&
      status !== 'approved' && {
        label: 'Approve',
        icon: Check,
        onPress: () => writes.reviewMedia(item, 'approved'),
      },
    canReview &&
      status !== 'rejected' && {
        label: 'Reject',
        icon: EyeOff,
        onPress: () => writes.reviewMedia(item, 'rejected'),
      },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <Sheet title={describeItem(kind, index, itemCount)} isOpen onClose={onClose}>
      <MediaPreview item={item} maxHeightRatio={0.38} />
      {status !== 'approved' && <Notice {...STATUS_NOTICES[status]} />}
      <EqualColumns>
        <Button
          label="Move earlier"
          icon={ArrowLeft}
          variant="secondary"
          isCompact
          style={styles.moveButton}
          isDisabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <Button
          label="Move later"
          icon={ArrowRight}
          variant="secondary"
          isCompact
          style={styles.moveButton}
          isDisabled={index === itemCount - 1}
          onPress={() => onMove(index, index + 1)}
        />
      </EqualColumns>
      <View>
        {options
          .filter((option) => option !== false)
          .map((option) => (
            <OptionRow
              key={option.label}
              {...option}
              onPress={() => {
                onClose();
                option.onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ moveButton: { paddingHorizontal: spacing.sm } });
