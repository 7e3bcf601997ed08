import { fireEvent, screen } from '@testing-library/react-native';
import { buildEnquiry } from '@test/factories/enquiries';
import { buildUser } from '@test/factories/users';
import { createPage } from '@test/fakes/api';
import { renderApp } from '@test/render-app';

const enquiries = [
  buildEnquiry(),
  buildEnquiry({ id: 'launch', company: null, name: 'Gaurav Arora', status: 'closed' }),
];

function listEnquiries({ query: { status, search = '' } }) {
  return createPage(
    enquiries.filter(
      (enquiry) => enquiry.name.includes(search) && (!status || enquiry.status === status),
    ),
  );
}

function renderInbox(status) {
  return renderApp({
    url: `/staff/enquiries?status=${status}`,
    user: buildUser('staff'),
    routes: { 'GET /enquiries': listEnquiries },
  });
}

test('the status parameter filters the list', async () => {
  await renderInbox('closed');

  expect(await screen.findByText('Gaurav Arora')).toBeOnTheScreen();
  expect(screen.queryByText('Studio Neel')).toBeNull();
});

test('a search covers every status', async () => {
  await renderInbox('new');

  fireEvent.changeText(await screen.findByLabelText('Reference, name or company'), 'Gaurav');

  expect(await screen.findByText('Gaurav Arora')).toBeOnTheScreen();
});
