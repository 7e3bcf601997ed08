import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/constants/theme';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SheetOption {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  icon: Icon,
  isSelected,
  isDestructive,
  onPress,
}: SheetOption): ReactNode {
  const color = isDestructive ? 'danger' : 'textPrimary';
  return (
    <Touchable aria-selected={isSelected} onPress={() => onPress()} style={styles.row}>
      {Icon && <Icon size={sizes.icon} color={colors[color]} />}
      <View style={styles.text}>
        <Text color={color}>{label}</Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {isSelected && <Check size={sizes.icon} color={colors.accent} />}
    </Touchable>
  );
}

interface OptionSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  options: SheetOption[];
}

/** A short list of actions or choices. Pressing one closes the sheet. */
export function OptionSheet({ options, ...sheetProps }: OptionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View>
        {options.map((option) => (
          <OptionRow
            key={option.label}
            {...option}
            onPress={() => {
              sheetProps.onClose();
              option.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
});
