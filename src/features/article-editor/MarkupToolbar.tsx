import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { toggleEmphasis } from './formatting';
import type { Emphasis } from './markup';
import type { MarkupTargetRef } from './MarkupInput';

interface MarkupToolbarProps {
  targetRef: MarkupTargetRef;
  onAddLink: () => void;
  onDone: () => void;
}

export function MarkupToolbar({ targetRef, onAddLink, onDone }: MarkupToolbarProps): ReactNode {
  function applyEmphasis(emphasis: Emphasis): void {
    const target = targetRef.current;
    target?.setSelectedText(toggleEmphasis(target.getSelectedText(), emphasis));
  }

  return (
    <View role="toolbar" style={styles.toolbar}>
      <IconButton icon={Bold} label="Bold" variant="action" onPress={() => applyEmphasis('bold')} />
      <IconButton
        icon={Italic}
        label="Italic"
        variant="action"
        onPress={() => applyEmphasis('italic')}
      />
      <IconButton icon={Link} label="Link" variant="action" onPress={onAddLink} />
      <Button label="Done" variant="secondary" onPress={onDone} style={styles.done} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  done: { marginLeft: 'auto', paddingHorizontal: spacing.xl },
});
