import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { insertLink, type SelectedText } from './formatting';
import { LinkSheet } from './LinkSheet';
import type { MarkupTargetRef } from './MarkupInput';
import { MarkupToolbar } from './MarkupToolbar';

interface MarkupControls {
  /** Present while a markup input is being edited. */
  toolbar: ReactNode;
  linkSheet: ReactNode;
  /** Points the toolbar at an input, or hides it for `null`. */
  setTarget(targetRef: MarkupTargetRef | null): void;
}

export function useMarkupToolbar(): MarkupControls {
  const [targetRef, setTarget] = useState<MarkupTargetRef | null>(null);
  // The link sheet takes the focus, so the selection is captured when it opens.
  const [pendingLink, setPendingLink] = useState<{
    targetRef: MarkupTargetRef;
    selectedText: SelectedText;
  }>();

  const finishEditing = useCallback(() => {
    Keyboard.dismiss();
    setTarget(null);
  }, []);

  // Android's back button hides the keyboard without blurring the input.
  useEffect(() => {
    if (!targetRef || pendingLink) return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', finishEditing);
    return () => subscription.remove();
  }, [targetRef, pendingLink, finishEditing]);

  function openLinkSheet(): void {
    if (targetRef?.current)
      setPendingLink({ targetRef, selectedText: targetRef.current.getSelectedText() });
  }

  return {
    setTarget,
    toolbar: targetRef && (
      <MarkupToolbar targetRef={targetRef} onAddLink={openLinkSheet} onDone={finishEditing} />
    ),
    linkSheet: pendingLink && (
      <LinkSheet
        onSubmit={(link) =>
          pendingLink.targetRef.current?.setSelectedText(insertLink(pendingLink.selectedText, link))
        }
        onClose={() => setPendingLink(undefined)}
      />
    ),
  };
}
