import { fireEvent, render, screen } from '@testing-library/react-native';
import { startClockAt } from '@test/fakes/clock';
import { DateRangeSheet, DateSheet } from '../DateSheets';

const onSelect = jest.fn();
const sheetProps = { title: 'Dates', onSelect, onClose: jest.fn() };

beforeEach(() => {
  onSelect.mockClear();
  // This is still 9 February in UTC.
  startClockAt('2027-02-10T00:30:00+05:30');
});

afterEach(() => jest.restoreAllMocks());

function pressButtons(...names) {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
}

test('a pressed day is reported as its calendar date', () => {
  render(<DateSheet {...sheetProps} value="" />);

  pressButtons('Next', '1');

  expect(onSelect).toHaveBeenCalledWith('2027-03-01');
});

test('the picker does not call formatToParts, which is faulty in Hermes on iOS', () => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
  render(<DateSheet {...sheetProps} value="" />);

  pressButtons('12');

  expect(formatToParts).not.toHaveBeenCalled();
});

test('minDate is the first enabled day', () => {
  render(<DateSheet {...sheetProps} value="" minDate="2027-02-10" />);

  expect(screen.getByRole('button', { name: '9' })).toBeDisabled();
  expect(screen.getByRole('button', { name: '10' })).toBeEnabled();
});

test('a month of another year is reached through the year view', () => {
  render(<DateSheet {...sheetProps} value="" />);

  pressButtons('February 2027', 'Next');
  fireEvent.press(screen.getByRole('radio', { name: 'Nov' }));
  pressButtons('5');

  expect(onSelect).toHaveBeenCalledWith('2028-11-05');
});

test('the month of minDate is the first enabled month', () => {
  render(<DateSheet {...sheetProps} value="" minDate="2027-02-10" />);

  pressButtons('February 2027');

  expect(screen.getByRole('radio', { name: 'Jan' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Feb' })).toBeEnabled();
});

test('going back a year stops at the month of minDate', () => {
  render(<DateSheet {...sheetProps} value="2028-01-15" minDate="2027-02-10" />);

  pressButtons('January 2028', 'Previous');

  expect(screen.getByRole('radio', { name: 'Feb' })).toBeChecked();
});

test.each([
  ['one day is a range', ['12'], '2027-02-12', '2027-02-12'],
  ['a later day ends the range', ['12', '14'], '2027-02-12', '2027-02-14'],
  ['an earlier day starts the range', ['14', '12'], '2027-02-12', '2027-02-14'],
  ['a range can span months', ['27', 'Next', '2'], '2027-02-27', '2027-03-02'],
  ['a third day starts a new range', ['12', '14', '20'], '2027-02-20', '2027-02-20'],
])('%s', (_name, buttonNames, dateFrom, dateTo) => {
  render(<DateRangeSheet {...sheetProps} value={{ dateFrom: '', dateTo: '' }} />);

  pressButtons(...buttonNames, /^Use /);

  expect(onSelect).toHaveBeenCalledWith({ dateFrom, dateTo });
});
