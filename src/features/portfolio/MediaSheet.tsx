import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { OptionRow, type SheetOption } from '@/components/ui/OptionSheet';
import { EqualColumns } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useIsShortScreen } from '@/components/ui/use-is-short-screen';
import { spacing } from '@/constants/theme';
import { describeItem } from '@/features/media-viewer/media-labels';
import { MediaPreview } from './MediaPreview';
import type { Media } from './queries';
import type { MediaWrites } from './mutations';

const STATUS_MESSAGES = {
  talent: {
    pending: 'Waiting for the agency’s approval. Clients can’t see it yet.',
    rejected: 'The agency didn’t approve this one. Clients can’t see it.',
  },
  staff: {
    pending: 'Waiting for your approval.',
    rejected: 'Rejected. Hidden from visitors.',
  },
};

function StatusNotice({ item, canReview }: Pick<MediaSheetProps, 'item' | 'canReview'>): ReactNode {
  if (item.status === 'approved') return null;
  const message = STATUS_MESSAGES[canReview ? 'staff' : 'talent'][item.status];
  return item.status === 'pending' ? (
    <Notice tone="accent" icon={Clock} message={message} />
  ) : (
    <Notice tone="danger" message={message} />
  );
}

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
  const isShortScreen = useIsShortScreen();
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
        icon: X,
        onPress: () => writes.reviewMedia(item, 'rejected'),
      },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <Sheet title={describeItem(kind, index, itemCount)} isOpen onClose={onClose}>
      <MediaPreview item={item} maxHeightRatio={isShortScreen ? 0.26 : 0.38} />
      <StatusNotice item={item} canReview={canReview} />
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
