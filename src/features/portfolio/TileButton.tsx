import { useState, type ReactNode } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import Sortable from 'react-native-sortables';

const MOVE_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
];

interface TileButtonProps {
  label: string;
  onPress: () => void;
  /** Makes the tile draggable. Screen readers call it with -1 or 1 instead of dragging. */
  onMove?: (offset: number) => void;
  children: ReactNode;
}

/** A grid tile whose tap does not conflict with the drag gesture. */
export function TileButton({ label, onPress, onMove, children }: TileButtonProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);

  function runAction(actionName: string): void {
    if (actionName === 'activate') onPress();
    else onMove?.(actionName === 'moveEarlier' ? -1 : 1);
  }

  function handleTouchEnd(event: GestureResponderEvent): void {
    // The tap is already handled, so it must not also click whatever it has just opened.
    event.preventDefault();
    setIsPressed(false);
  }

  return (
    <Sortable.Handle mode={onMove ? 'draggable' : 'fixed-order'}>
      <Sortable.Touchable
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }, ...(onMove ? MOVE_ACTIONS : [])]}
        onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
        onTap={onPress}
        onTouchStart={() => setIsPressed(true)}
        onTouchEnd={handleTouchEnd}
        onTouchCancel={() => setIsPressed(false)}
        style={[styles.tile, isPressed && styles.pressed]}
      >
        {children}
      </Sortable.Touchable>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  tile: { pointerEvents: 'box-only' },
  pressed: { opacity: 0.8 },
});
