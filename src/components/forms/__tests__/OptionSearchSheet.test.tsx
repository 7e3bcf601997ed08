import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { OptionSearchSheet } from '../OptionSearchSheet';

const items = [
  { label: 'Dubai', description: 'Gulf Standard Time' },
  { label: 'Kolkata', description: 'India Standard Time', isSelected: true },
];

beforeEach(() => {
  render(
    <OptionSearchSheet
      title="Time zone"
      placeholder="Search"
      query={{ data: { items } }}
      toOption={(item) => item}
      renderEmptyState={(search) => <Text>No match for {search}</Text>}
    />,
  );
});

test('the selected option is listed first', () => {
  expect(screen.getAllByRole('button', { name: /Time/ })[0]).toHaveTextContent(/^Kolkata/);
});

test.each([
  ['label', ' DUBAI '],
  ['description', 'gulf'],
])('a search matches the %s in any letter case', async (_field, searchText) => {
  fireEvent.changeText(screen.getByLabelText('Search'), searchText);

  await waitFor(() => expect(screen.queryByText('Kolkata')).not.toBeOnTheScreen());
  expect(screen.getByText('Dubai')).toBeOnTheScreen();
});

test('a search without a match shows the empty state', async () => {
  fireEvent.changeText(screen.getByLabelText('Search'), 'Milan');

  expect(await screen.findByText('No match for Milan')).toBeOnTheScreen();
});
