import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { ScrollView, TextInput, View } from 'react-native';
import { ApiError } from '@/services/api/errors';
import { FormScreen } from '../FormScreen';
import { TextField } from '../TextField';

jest.mock('../use-leave-guard');

const EMAIL_ERROR = 'This email already has an account';

async function refuseEmail() {
  const errors = [{ field: 'email', message: EMAIL_ERROR }];
  throw new ApiError({ title: 'Problem', status: 422, detail: 'Check the form', errors });
}

function EmailForm() {
  const form = useForm({ defaultValues: { email: '' } });
  return (
    <FormScreen title="Invite" submitLabel="Send" form={form} onSubmit={refuseEmail}>
      <TextField name="email" label="Email" />
    </FormScreen>
  );
}

function submitForm() {
  return act(() => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<EmailForm />);
});

test('a refused field is scrolled into view after its error has rendered', async () => {
  let isErrorRendered = false;
  View.prototype.measureLayout.mockImplementationOnce((_container, onMeasure) => {
    isErrorRendered = screen.queryByText(EMAIL_ERROR) !== null;
    onMeasure(0, 600);
  });

  await submitForm();

  expect(isErrorRendered).toBe(true);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 568, animated: false });
});

test('a refused input takes focus', async () => {
  await submitForm();

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test('the clearance above the keyboard grows with the footer', () => {
  function getClearance(footerHeight) {
    fireEvent(screen.getByRole('button', { name: 'Send' }), 'layout', {
      nativeEvent: { layout: { height: footerHeight } },
    });
    return screen.UNSAFE_getByType(ScrollView).props.bottomOffset;
  }

  expect(getClearance(160) - getClearance(100)).toBe(60);
});
