import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { FittedTitle } from '../FittedTitle';

function renderTitle(text, { width, fontScale = 1 }) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<FittedTitle variant="title">{text}</FittedTitle>);
  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { width } } });
  return screen.getByText(text);
}

test('a title of short words keeps its size', () => {
  expect(renderTitle('A monsoon campaign in Kochi', { width: 280 })).toHaveStyle({ fontSize: 30 });
});

test('a title shrinks to fit its longest word', () => {
  expect(renderTitle('In Thiruvananthapuram', { width: 280 })).toHaveStyle({ fontSize: 25 });
});

test('a title shrinks further under large system text', () => {
  const title = renderTitle('In Thiruvananthapuram', { width: 280, fontScale: 1.2 });

  expect(title).toHaveStyle({ fontSize: 20 });
});

test('a title never shrinks below the heading size', () => {
  expect(renderTitle('a'.repeat(80), { width: 280 })).toHaveStyle({ fontSize: 20 });
});
