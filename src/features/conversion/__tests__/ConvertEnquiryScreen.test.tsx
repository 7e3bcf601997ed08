import { fireEvent, screen } from '@testing-library/react-native';
import { buildEnquiry } from '@test/factories/enquiries';
import { buildModel } from '@test/factories/models';
import { buildUser } from '@test/factories/users';
import { createPage } from '@test/fakes/api';
import { renderApp } from '@test/render-app';

const ENQUIRY = buildEnquiry({
  models: [buildModel(), buildModel({ id: 'tara', displayName: 'Tara Pillai' })],
});

function renderConversion({ enquiry = ENQUIRY, clients = [] } = {}) {
  return renderApp({
    url: '/staff/enquiries/festive/convert',
    user: buildUser('staff'),
    routes: { 'GET /enquiries/festive': enquiry, 'GET /clients': createPage(clients) },
  });
}

test('the button counts the chosen models and days', async () => {
  await renderConversion();

  fireEvent.press(await screen.findByRole('checkbox', { name: /Tara Pillai/ }));

  expect(screen.getByRole('button', { name: 'Create 3 bookings' })).toBeOnTheScreen();
});

test('without a chosen day, the button asks for one', async () => {
  await renderConversion({ enquiry: { ...ENQUIRY, dateTo: '2027-03-31' } });

  expect(await screen.findByRole('button', { name: 'Choose a day' })).toBeOnTheScreen();
});

test.each([
  ['email', { company: 'Neel Creative', email: 'ananya@studioneel.test' }],
  ['company', { company: 'STUDIO NEEL', email: 'accounts@studioneel.test' }],
])('a client with the enquiry’s %s is preselected', async (_field, client) => {
  await renderConversion({ clients: [{ id: 'neel', ...client }] });

  expect(await screen.findByLabelText(`Client: ${client.company}`)).toBeOnTheScreen();
});

test('a client whose name only contains the enquiry’s company is not preselected', async () => {
  await renderConversion({
    clients: [{ id: 'other', company: 'Studio Neelam', email: 'hello@neelam.test' }],
  });

  expect(await screen.findByRole('radio', { name: 'New client' })).toBeChecked();
});

test('a converted enquiry shows a notice instead of the form', async () => {
  await renderConversion({ enquiry: { ...ENQUIRY, status: 'converted' } });

  expect(await screen.findByText('Already converted')).toBeOnTheScreen();
});
