import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { navigateBack } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { getErrorMessage } from '@/services/api/errors';
import type { ArticleEditor } from './use-article-editor';

interface ArticleMenuProps {
  editor: ArticleEditor;
  hasUnsavedChanges: boolean;
  onUnpublish: () => Promise<void>;
}

/** The editor's less frequent actions. Each needs confirmation. */
export function ArticleMenu({
  editor,
  hasUnsavedChanges,
  onUnpublish,
}: ArticleMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const askConfirmation = useConfirmation();

  async function confirmUnpublish(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Unpublish this article?',
      message: 'Readers will no longer see it. It stays in Drafts and keeps its date.',
      confirmLabel: 'Unpublish',
    });
    if (isConfirmed) await onUnpublish();
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Discard your changes?',
      message: 'Everything that you have written since the last save will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (!isConfirmed) return;
    editor.discardChanges();
    navigateBack();
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete this article?',
      message: 'Its text and photos will be deleted for everyone. This can’t be undone.',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await editor
      .deleteArticle()
      .then(navigateBack, (error) =>
        editor.form.setError('root', { message: getErrorMessage(error) }),
      );
  }

  const options: SheetOption[] = [];
  if (editor.article?.published)
    options.push({ label: 'Unpublish', icon: EyeOff, onPress: confirmUnpublish });
  if (hasUnsavedChanges)
    options.push({ label: 'Discard unsaved changes', icon: Undo2, onPress: confirmDiscard });
  if (editor.article)
    options.push({
      label: 'Delete article',
      icon: Trash,
      isDestructive: true,
      onPress: confirmDelete,
    });

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Article options"
        isDisabled={options.length === 0}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <OptionSheet
        title="This article"
        isOpen={isOpen}
        options={options}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
