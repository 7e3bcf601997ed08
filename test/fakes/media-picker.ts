export function buildPickedPhoto(name = 'photo') {
  return { kind: 'photo', uri: `file:///cache/${name}`, durationSec: null };
}

export function buildPickedVideo(durationSec = 20) {
  return { kind: 'video', uri: 'file:///cache/video', durationSec };
}

export class FakeMediaPicker {
  /** What the user chooses in the picker. */
  selection = [buildPickedPhoto()];

  pickMedia = jest.fn(async () => this.selection);
  resizePhoto = jest.fn(async (uri) => `${uri}-resized`);
  createPoster = jest.fn(async (uri) => `${uri}-poster`);
}
