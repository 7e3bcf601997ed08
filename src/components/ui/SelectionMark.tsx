import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { colors } from '@/constants/theme';

/** The trailing icon of a row in a multiple choice. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  if (isSelected) return <CircleCheck aria-label="Selected" size={24} color={colors.accent} />;
  return <Circle size={24} color={colors.textMuted} />;
}
