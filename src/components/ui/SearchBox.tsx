import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Input } from './Input';

const MAX_SEARCH_LENGTH = 100;

interface SearchBoxProps {
  value: string;
  onChange: (value: string) => void;
  placeholder: string;
  /** A `field` IconButton. */
  accessory?: ReactNode;
}

/** A search input with the screen's gutters. */
export function SearchBox({ value, onChange, placeholder, accessory }: SearchBoxProps): ReactNode {
  return (
    <View style={styles.row}>
      <Input
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        containerStyle={styles.input}
        leading={<Search size={18} color={colors.textMuted} />}
        trailing={
          value !== '' && (
            <IconButton
              icon={X}
              label="Clear search"
              variant="plain"
              color="textSecondary"
              onPress={() => onChange('')}
            />
          )
        }
      />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  input: { flex: 1, paddingRight: 2 },
});
