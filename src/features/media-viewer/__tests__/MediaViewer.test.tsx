import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, FlatList } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { buildMedia, buildModel } from '@test/factories/models';
import { renderApp } from '@test/render-app';

test('pulling the viewer down leaves the gallery on the last item shown', async () => {
  const media = [buildMedia('first'), buildMedia('second')];
  const routes = { 'GET /models/meher': buildModel({ cover: media[0], media }) };
  await renderApp({ url: '/models/meher', routes });
  fireEvent.press(await screen.findByLabelText('Open photo 1 of 2'));
  // Gallery keeps the callback of its first render.
  const { onVerticalPull } = screen.UNSAFE_getByType(Gallery).props;
  fireEvent.press(screen.getByLabelText('Show photo 2 of 2'));
  await screen.findByRole('button', { name: 'Show photo 2 of 2', selected: true });
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

  await act(async () => onVerticalPull({ translateY: 200, velocityY: 0, released: true }));

  expect(scrollToOffset).toHaveBeenCalledWith({
    offset: Dimensions.get('window').width,
    animated: false,
  });
});
