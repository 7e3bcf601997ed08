import { render, screen } from '@testing-library/react-native';
import { buildMedia } from '@test/factories/models';
import { RemoteImage } from '../RemoteImage';

jest.mock('@/services/context', () => ({ useServices: () => ({ apiUrl: 'https://api.test' }) }));

const SIZES = { portrait: { width: 300, height: 400 }, landscape: { width: 600, height: 400 } };

test.each([
  ['portrait', 'portrait', 'cover'],
  ['landscape', 'portrait', 'contain'],
  ['landscape', 'landscape', 'cover'],
])('a %s picture in a %s frame has the fit %s', (imageShape, frameShape, expectedFit) => {
  const image = { ...buildMedia('photo'), ...SIZES[imageShape] };

  render(<RemoteImage image={image} {...SIZES[frameShape]} accessibilityLabel="Photo" />);

  expect(screen.getByLabelText('Photo')).toHaveProp('contentFit', expectedFit);
});
