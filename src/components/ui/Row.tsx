import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';

/** Lays buttons or fields side by side at equal widths. */
export function EqualColumns({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** A main button that fills the width left by the smaller control before it. */
export function ActionRow({
  leading,
  children,
}: {
  leading: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
