import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildBooking } from '@test/factories/bookings';
import { buildEnquiry } from '@test/factories/enquiries';
import { buildUser } from '@test/factories/users';
import { createPage, createProblem } from '@test/fakes/api';
import { renderApp } from '@test/render-app';

const user = buildUser('staff');

describe('the inbox', () => {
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
      user,
      routes: { 'GET /enquiries': listEnquiries },
    });
  }

  test('opens at the status in the link', async () => {
    await renderInbox('closed');

    expect(await screen.findByText('Gaurav Arora')).toBeOnTheScreen();
    expect(screen.queryByText('Studio Neel')).toBeNull();
  });

  test('searches every status', async () => {
    await renderInbox('new');

    fireEvent.changeText(await screen.findByLabelText('Reference, name or company'), 'Gaurav');

    expect(await screen.findByText('Gaurav Arora')).toBeOnTheScreen();
  });
});

describe('an enquiry', () => {
  async function renderDetail(values = {}) {
    const routes = { 'GET /enquiries/festive': buildEnquiry(values) };
    const app = await renderApp({ url: '/staff/enquiries/festive', user, routes });
    await screen.findByText('Message');
    return app;
  }

  function closeEnquiry() {
    fireEvent.press(screen.getByRole('button', { name: 'Status' }));
    fireEvent.press(screen.getByText('Closed'));
  }

  test('names a model’s booking on its dates', async () => {
    await renderDetail({ otherBookings: [buildBooking({ status: 'option' })] });

    expect(screen.getByText(/^Option on 12 Feb/)).toBeOnTheScreen();
  });

  test.each([
    ['Call', 'tel:+919876543210'],
    ['Email', 'mailto:ananya@studioneel.test?subject=Your%20Chhavi%20enquiry%20K7M4Q9XD'],
  ])('%s opens %s', async (name, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderDetail();

    fireEvent.press(screen.getByRole('button', { name }));

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  test('shows a refused status change inline', async () => {
    const { api } = await renderDetail();
    api.on('PATCH /enquiries/festive', createProblem(409, 'Already converted.'));

    closeEnquiry();

    expect(await screen.findByText('Already converted.')).toBeOnTheScreen();
  });

  test('marks a status change made offline', async () => {
    const { api } = await renderDetail();
    api.isOffline = true;

    closeEnquiry();

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  test('lists its bookings instead of the convert button once converted', async () => {
    await renderDetail({ status: 'converted', bookings: [buildBooking()] });

    expect(screen.getByText('Festive campaign')).toBeOnTheScreen();
    expect(screen.queryByText('Convert to booking')).toBeNull();
  });
});
