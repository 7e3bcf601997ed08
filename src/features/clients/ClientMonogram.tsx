import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radii } from '@/constants/theme';

export const MONOGRAM_SIZE = { width: 52, height: 52 };

/** "Studio Neel" is "SN". */
function getInitials(company: string): string {
  const initials = company.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

export function ClientMonogram({ company }: { company: string }): ReactNode {
  return (
    <View aria-hidden style={styles.monogram}>
      <Text variant="heading" color="accent" maxFontSizeMultiplier={1}>
        {getInitials(company)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  monogram: {
    ...MONOGRAM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.photo,
    backgroundColor: colors.input,
  },
});
