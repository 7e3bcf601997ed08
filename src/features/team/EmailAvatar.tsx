import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radii } from '@/constants/theme';

/** The email's first letter, as wide as a model's thumbnail. */
export function EmailAvatar({ email }: { email: string }): ReactNode {
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="heading" color="accent">
        {email.charAt(0).toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 45,
    height: 45,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
});
