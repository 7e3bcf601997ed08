import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@test/render-app';
import { Linking } from 'react-native';

const routes = {
  'GET /privacy-notice': {
    introduction: 'We collect little.',
    sections: [{ title: 'When you browse', entries: [{ label: 'How long', text: 'Two hours.' }] }],
    contact: { text: 'Contact the agency.', email: 'privacy@example.com', phone: null },
  },
};

test('the screen shows the server’s notice', async () => {
  await renderApp({ url: '/privacy', routes });

  expect(await screen.findByText('Two hours.')).toBeOnTheScreen();
});

test('the contact address opens the mail app', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ url: '/privacy', routes });

  fireEvent.press(await screen.findByText('privacy@example.com'));

  expect(openURL).toHaveBeenCalledWith('mailto:privacy@example.com');
});
