import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, type ColorName } from '@/constants/theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `overlay` sits on a photo, `field` beside an input and `action` beside a button. */
  variant?: 'round' | 'overlay' | 'plain' | 'field' | 'action';
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'round',
  color = 'textPrimary',
  isFilled,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const iconColor = colors[isDisabled ? 'ornament' : color];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon size={sizes.icon} color={iconColor} fill={isFilled ? iconColor : 'none'} />
    </Touchable>
  );
}

const outlined = { backgroundColor: colors.input, borderWidth: 1, borderColor: colors.border };

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  round: { backgroundColor: colors.input },
  overlay: { backgroundColor: colors.scrim },
  field: { ...outlined, width: sizes.input, height: sizes.input, borderRadius: radii.control },
  action: { ...outlined, width: sizes.button, height: sizes.button, borderRadius: radii.photo },
});
