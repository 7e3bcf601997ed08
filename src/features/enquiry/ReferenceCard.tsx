import * as Clipboard from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { useDevice } from '@/services/context';

interface ReferenceCardProps {
  refCode: string;
  caption?: string;
}

export function ReferenceCard({ refCode, caption }: ReferenceCardProps): ReactNode {
  const { toast } = useDevice();

  async function copyReference(): Promise<void> {
    await Clipboard.setStringAsync(refCode);
    toast.show('Reference copied');
  }

  return (
    <Card style={styles.card}>
      <Text variant="overline" color="textMuted">
        Your reference
      </Text>
      <View style={styles.reference}>
        <Text selectable variant="reference" color="accent" aria-label={[...refCode].join(' ')}>
          {refCode}
        </Text>
        <IconButton
          icon={Copy}
          label="Copy reference"
          variant="plain"
          color="textSecondary"
          onPress={copyReference}
        />
      </View>
      {caption ? (
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  reference: { flexDirection: 'row', alignItems: 'center', paddingLeft: sizes.touchTarget / 3 },
});
