import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Draft } from '@/features/uploads/drafts';
import { useUploadPercentage } from '@/features/uploads/hooks';
import { useUploadQueue } from '@/features/uploads/UploadQueueProvider';

export function DraftSheet({ draft, onClose }: { draft: Draft; onClose: () => void }): ReactNode {
  const queue = useUploadQueue();
  const { failure, kind } = draft;
  const isUploading = useUploadPercentage(draft.id) !== null;
  const progressTitle = isUploading
    ? `Uploading this ${kind}`
    : `This ${kind} is waiting to upload`;

  function retryUpload(): void {
    onClose();
    queue.retry(draft.id);
  }

  function discardDraft(): void {
    onClose();
    void queue.discard(draft);
  }

  return (
    <Sheet
      title={failure ? `This ${kind} wasn’t uploaded` : progressTitle}
      isOpen
      onClose={onClose}
      footer={
        <>
          {failure && (
            <Button
              label="Retry upload"
              icon={RotateCw}
              variant={failure.isRefusal ? 'secondary' : 'primary'}
              onPress={retryUpload}
            />
          )}
          <Button
            label={failure ? 'Remove draft' : 'Cancel upload'}
            variant="danger"
            onPress={discardDraft}
          />
        </>
      }
    >
      {failure && <Notice tone="danger" message={failure.message} />}
      <Text variant="caption" color="textSecondary">
        {!failure?.isRefusal && 'It’s kept on this phone as a draft until it uploads. '}
        If you {failure ? 'remove' : 'cancel'} it, the original stays in your gallery.
      </Text>
    </Sheet>
  );
}
