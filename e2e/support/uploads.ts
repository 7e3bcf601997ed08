import { readFile } from 'node:fs/promises';

/** Renders one of the seed's illustrations as a 3000 × 4000 px JPEG, like a phone camera's. */
export async function createPhotoFile(page, illustration = 'woman-02/2') {
  const svg = await readFile(`server/dev/artwork/${illustration}.svg`, 'base64');
  const dataUrl = await page.evaluate(async (source) => {
    const image = Object.assign(new Image(), { src: `data:image/svg+xml;base64,${source}` });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 4000 });
    canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg');
  }, svg);
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export async function readVideoFile() {
  const buffer = await readFile('server/dev/artwork/woman-01/showreel.mp4');
  return { name: 'showreel.mp4', mimeType: 'video/mp4', buffer };
}

export function createTextFile(name, mimeType) {
  return { name, mimeType, buffer: Buffer.from('Not a picture') };
}

/** Chooses `files` in the portfolio's picker. */
export async function addToPortfolio(phone, ...files) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Add photos or videos');
  await (await fileChooser).setFiles(files);
}
