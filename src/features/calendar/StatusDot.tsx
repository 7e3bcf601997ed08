import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';

export const DOT_STATUSES = ['confirmed', 'option', 'completed'] as const;

export type DotStatus = (typeof DOT_STATUSES)[number];

/** A disc, a ring or a dash, so that the status does not depend on colour. */
export function StatusDot({ status }: { status: DotStatus }): ReactNode {
  return <View style={[styles.dot, styles[status]]} />;
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: radii.round },
  confirmed: { backgroundColor: colors.success },
  option: { borderWidth: 1.5, borderColor: colors.info },
  completed: { height: 2, backgroundColor: colors.textMuted },
});
