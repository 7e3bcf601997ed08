import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  accessory?: ReactNode;
}

/** A mono label followed by a rule. */
export function SectionLabel({ title, accessory }: SectionLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
        {title}
      </Text>
      <View style={styles.rule} />
      {accessory}
    </View>
  );
}

/** A labelled group of content within a screen. */
export function Section({
  children,
  ...label
}: SectionLabelProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel {...label} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  section: { gap: spacing.md, marginTop: spacing.md },
});
