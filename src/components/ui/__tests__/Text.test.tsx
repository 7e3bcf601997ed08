import { render, screen } from '@testing-library/react-native';
import { typography } from '@/constants/theme';
import { Text } from '../Text';

test('Latin text keeps the line height of its variant', () => {
  render(<Text variant="display">Meher</Text>);

  expect(screen.getByText('Meher')).toHaveStyle({ lineHeight: typography.display.lineHeight });
});

test('Devanagari has a line height that fits its vowel signs', () => {
  render(<Text variant="display">पूर्वी</Text>);

  expect(screen.getByText('पूर्वी')).toHaveStyle({ fontSize: 40, lineHeight: 60 });
});

test('Devanagari has no letter spacing', () => {
  render(<Text variant="overline">मुंबई</Text>);

  expect(screen.getByText('मुंबई')).toHaveStyle({ letterSpacing: 0 });
});
