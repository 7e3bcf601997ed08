import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildModel } from '@test/factories/models';
import { buildUser } from '@test/factories/users';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { addToShortlist } from '@/stores/shortlist';
import { MAX_SHARED_MODELS } from '../links';

describe('on the profile', () => {
  function openProfile(values = {}, user = undefined) {
    return renderApp({
      url: '/models/meher',
      user,
      routes: { 'GET /models/meher': buildModel(values) },
    });
  }

  test('Share passes the model’s page to the share sheet', async () => {
    const { device } = await openProfile();

    await pressButton('Share profile');

    expect(device.sharing.shareLink).toHaveBeenCalledWith({
      title: 'Meher Sethi · Chhavi',
      url: 'https://api.example.com/share/models/meher',
    });
  });

  test('a share sheet that fails to open is reported', async () => {
    const { device } = await openProfile();
    device.sharing.shareLink.mockRejectedValue(new Error('No activity'));

    await pressButton('Share profile');

    await waitFor(() =>
      expect(device.toast.show).toHaveBeenCalledWith(expect.stringContaining('Couldn’t')),
    );
  });

  test('the comp card opens in the browser', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openProfile();

    await pressButton(/Download comp card/);

    expect(openURL).toHaveBeenCalledWith('https://api.example.com/models/meher/comp-card.pdf');
  });

  test('an unpublished model offers staff no public link', async () => {
    await openProfile({ published: false }, buildUser('staff'));

    await screen.findByText('Stats');

    expect(screen.queryAllByRole('button', { name: /Share profile|comp card/ })).toEqual([]);
  });
});

describe('on the shortlist', () => {
  test('the link lists the models still on the roster, in order', async () => {
    addToShortlist(buildModel({ id: 'tara' }));
    addToShortlist(buildModel({ id: 'noor', published: false }));
    addToShortlist(buildModel({ id: 'ira' }));
    const { device } = await renderApp({ url: '/shortlist' });

    await pressButton('Share shortlist');

    expect(device.sharing.shareLink.mock.calls[0][0].url).toBe(
      'https://api.example.com/share/shortlist?ids=tara,ira',
    );
  });

  test('a shortlist too long for a link says so', async () => {
    for (let index = 0; index <= MAX_SHARED_MODELS; index += 1) {
      addToShortlist(buildModel({ id: `model-${index}` }));
    }
    const { device } = await renderApp({ url: '/shortlist' });

    await pressButton('Share shortlist');

    expect(device.toast.show).toHaveBeenCalledWith(expect.stringContaining('up to 100 models'));
    expect(device.sharing.shareLink).not.toHaveBeenCalled();
  });
});
