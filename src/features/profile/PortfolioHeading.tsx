import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import type { ModelSummary } from '@/features/models/queries';
import { CompCardButton } from '@/features/sharing/CompCardButton';

interface PortfolioHeadingProps {
  model: ModelSummary;
  itemCount: number;
}

export function PortfolioHeading({ model, itemCount }: PortfolioHeadingProps): ReactNode {
  const isEmpty = itemCount === 0;
  return (
    <>
      <View style={styles.label}>
        <SectionLabel
          title={isEmpty ? 'Portfolio' : `Portfolio · ${itemCount}`}
          accessory={<CompCardButton model={model} />}
        />
      </View>
      {isEmpty && <Text color="textSecondary">No photos here yet.</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  label: { minHeight: sizes.touchTarget, justifyContent: 'center', marginTop: spacing.md },
});
