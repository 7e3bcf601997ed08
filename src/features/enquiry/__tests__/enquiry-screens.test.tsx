import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildEnquiry, buildEnquiryFormValues } from '@test/factories/enquiries';
import { buildModel } from '@test/factories/models';
import { createPage, createProblem } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { addToShortlist } from '@/stores/shortlist';
import { saveDraft, useDraftStore } from '../draft-store';

const FORM_URL = '/enquiries/new?modelIds=meher';
const meher = buildModel();
const kabir = buildModel({ id: 'kabir', displayName: 'Kabir Rao' });
const { message } = buildEnquiryFormValues();

beforeEach(() => useDraftStore.setState(useDraftStore.getInitialState()));

function listModels({ query }) {
  return createPage([meher, kabir].filter(({ id }) => query.ids?.includes(id) ?? true));
}

async function renderForm(url = FORM_URL) {
  const routes = { 'GET /models': listModels, 'POST /enquiries': buildEnquiry() };
  const app = await renderApp({ url, routes });
  await screen.findByLabelText('City');
  return app;
}

function renderFilledForm(values = {}) {
  saveDraft(buildEnquiryFormValues(values), 'meher');
  return renderForm();
}

async function queueEnquiry() {
  const app = await renderFilledForm();
  app.api.isOffline = true;
  await pressButton('Send enquiry');
  await screen.findByText('Waiting to send');
  return app;
}

async function deliverEnquiry({ api, services }, response) {
  api.isOffline = false;
  api.on('POST /enquiries', response);
  await act(() => services.offlineQueue.flush());
}

describe('the form', () => {
  test('shows the reference of a sent enquiry', async () => {
    await renderFilledForm();

    await pressButton('Send enquiry');

    expect(await screen.findByText('K7M4Q9XD')).toBeOnTheScreen();
  });

  test('sends nothing while a field is invalid', async () => {
    const { api } = await renderFilledForm({ email: 'casting@studio' });

    await pressButton('Send enquiry');

    expect(await screen.findByText('Enter an email like name@company.com')).toBeOnTheScreen();
    expect(api.getRequests('POST /enquiries')).toEqual([]);
  });

  test('sends one enquiry for a double tap', async () => {
    const { api } = await renderFilledForm();
    const button = screen.getByRole('button', { name: 'Send enquiry' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Enquiry sent');
    expect(api.getRequests('POST /enquiries')).toHaveLength(1);
  });

  test('sends the models that were added and not those removed', async () => {
    addToShortlist(kabir);
    const { api } = await renderFilledForm();

    for (const name of ['Add models', /^Kabir Rao/, 'Done', 'Remove Meher Sethi', 'Send enquiry']) {
      await pressButton(name);
    }

    await screen.findByText('Enquiry sent');
    expect(api.getRequests('POST /enquiries')[0].body.modelIds).toEqual(['kabir']);
  });

  test('a removed model can be added again without being shortlisted', async () => {
    await renderForm();

    for (const name of ['Remove Meher Sethi', 'Add models', /^Meher Sethi/, 'Done']) {
      await pressButton(name);
    }

    expect(screen.getByLabelText('Remove Meher Sethi')).toBeOnTheScreen();
  });

  test('leaves out a shortlisted model who has left the roster', async () => {
    addToShortlist({ ...kabir, published: false });

    await renderForm('/enquiries/new?modelIds=meher,kabir');

    expect(screen.getByLabelText('Remove Meher Sethi')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Remove Kabir Rao')).toBeNull();
  });

  test('shows the rate limit inline and keeps the draft', async () => {
    const { api } = await renderFilledForm();
    api.on('POST /enquiries', createProblem(429, 'Try again in 40 minutes.'));

    await pressButton('Send enquiry');

    expect(await screen.findByText('Try again in 40 minutes.')).toBeOnTheScreen();
    expect(useDraftStore.getState().values.message).toBe(message);
  });
});

describe('the draft', () => {
  test('keeps the text when the form is opened for another model', async () => {
    await renderForm();
    await act(async () => fireEvent.changeText(screen.getByLabelText('City'), 'Kochi'));

    act(() => router.replace('/enquiries'));
    act(() => router.push('/enquiries/new?modelIds=kabir'));

    expect(await screen.findByLabelText('Remove Kabir Rao')).toBeOnTheScreen();
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Kochi');
  });

  test('drops dates that have passed', async () => {
    await renderFilledForm({ dates: { dateFrom: '2020-02-12', dateTo: '2020-02-14' } });

    expect(screen.getByLabelText('Dates: Choose')).toBeOnTheScreen();
  });

  test('keeps only the contact details after sending', async () => {
    await renderFilledForm();
    await pressButton('Send enquiry');
    await screen.findByText('Enquiry sent');

    act(() => router.push(FORM_URL));

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('ananya@studioneel.test');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('is cleared on request', async () => {
    await renderFilledForm();

    await pressButton('Clear');
    await pressButton('Clear them');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});

describe('a queued enquiry', () => {
  test('shows its reference once it is delivered', async () => {
    await deliverEnquiry(await queueEnquiry(), buildEnquiry());

    expect(await screen.findByText('K7M4Q9XD')).toBeOnTheScreen();
  });

  test('says when it will send after the rate limit', async () => {
    const problem = createProblem(429, 'Try again in 40 minutes.', { retryAfterSeconds: 2400 });

    await deliverEnquiry(await queueEnquiry(), problem);

    expect(await screen.findByText(/after \d+:\d\d [ap]m/)).toBeOnTheScreen();
  });

  test('shows the reason and the text when it is refused', async () => {
    await deliverEnquiry(await queueEnquiry(), createProblem(422, 'Unknown model.'));

    expect(await screen.findByText('Unknown model.')).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('returns to the form after a refusal', async () => {
    await deliverEnquiry(await queueEnquiry(), createProblem(422, 'Unknown model.'));

    await pressButton('Edit and send again');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(message);
  });

  test('is not sent once removed', async () => {
    const app = await queueEnquiry();
    act(() => router.replace('/enquiries'));

    for (const name of [/Meher Sethi/, 'Remove from this phone', 'Remove']) await pressButton(name);
    await deliverEnquiry(app, buildEnquiry());

    expect(app.api.getRequests('POST /enquiries')).toEqual([]);
  });

  test('is listed with its reference once it is delivered', async () => {
    await deliverEnquiry(await queueEnquiry(), buildEnquiry());

    act(() => router.replace('/enquiries'));

    expect(await screen.findByRole('button', { name: /Meher Sethi/ })).toHaveTextContent(
      /K7M4Q9XD/,
    );
  });

  test('is counted on the Shortlist tab', async () => {
    await queueEnquiry();

    act(() => router.replace('/shortlist'));

    expect(await screen.findByText('1 to send')).toBeOnTheScreen();
  });
});
