import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/theme';
import type { ActiveFilter, CastingFilters } from './casting-filters';

interface ActiveFilterRowProps {
  activeFilters: ActiveFilter[];
  onChange: (filters: CastingFilters) => void;
}

export function ActiveFilterRow({ activeFilters, onChange }: ActiveFilterRowProps): ReactNode {
  if (activeFilters.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {activeFilters.map(({ label, remainingFilters }) => (
        <Chip
          key={label}
          role="button"
          label={label}
          accessibilityLabel={`Remove filter: ${label}`}
          icon={X}
          onPress={() => onChange(remainingFilters)}
        />
      ))}
      {activeFilters.length > 1 && (
        <Button label="Clear all" variant="link" onPress={() => onChange({})} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.sm, marginBottom: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
