import { screen } from '@testing-library/react-native';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { Linking } from 'react-native';

const routes = {
  'GET /privacy-notice': {
    introduction: 'We collect little.',
    sections: [{ title: 'When you browse', entries: [{ label: 'How long', text: 'Two hours.' }] }],
    contact: {
      text: 'Contact the agency.',
      email: 'privacy@example.com',
      phone: '+91 22 5550 0100',
    },
  },
};

test('the screen shows the server’s notice', async () => {
  await renderApp({ url: '/privacy', routes });

  expect(await screen.findByText('Two hours.')).toBeOnTheScreen();
});

test.each([
  ['privacy@example.com', 'mailto:privacy@example.com'],
  ['+91 22 5550 0100', 'tel:+912255500100'],
])('the contact %s opens %s', async (contact, expectedUrl) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ url: '/privacy', routes });

  await pressButton(contact);

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});
