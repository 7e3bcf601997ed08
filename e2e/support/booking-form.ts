import dayjs from 'dayjs';

const INDIA_OFFSET_MS = 5.5 * 60 * 60 * 1000;

/** Returns the date in India, `dayOffset` days from today. */
export function getAgencyDate(dayOffset = 0) {
  const today = new Date(Date.now() + INDIA_OFFSET_MS).toISOString().slice(0, 10);
  return dayjs(today).add(dayOffset, 'day').format('YYYY-MM-DD');
}

export async function findBooking(backend, title) {
  const { items } = await backend.callApi('staff', 'GET', '/bookings', { params: { limit: 100 } });
  return items.find((booking) => booking.title === title);
}

export async function findEnquiry(backend, search) {
  const { items } = await backend.callApi('staff', 'GET', '/enquiries', { params: { search } });
  return items[0];
}

/** `time` is written as the app shows it: "6:30 am". */
export async function chooseTime(phone, label, time) {
  const [hour, minutes, period] = time.split(/(?=:)| /);
  await phone.pressButton(new RegExp(`^${label}:`));
  for (const option of [period, hour, minutes]) await phone.selectOption(option);
  await phone.pressButton(`Use ${time}`);
}

export async function fillTimesAndLocation(phone, { call = '6:30 am', wrap = '5:00 pm' } = {}) {
  await chooseTime(phone, 'Call time', call);
  await chooseTime(phone, 'Wrap time', wrap);
  await phone.getInput('Location name').fill('Panna Meena stepwell');
  await phone.getInput('Address').fill('Amer, Jaipur 302028');
  await phone
    .getInput('Coordinates or map link')
    .fill('https://www.google.com/maps/@26.9911,75.8512,17z');
}

/** Fills a new booking form that was opened with a day. */
export async function fillBookingForm(phone, { modelName = 'Ira Menon', ...times } = {}) {
  await phone.getInput('Title').fill('Stepwell story');
  await phone.pressButton(/^Model:/);
  await phone.getInput('Search by name').fill(modelName);
  await phone.page.getByRole('dialog').getByRole('button', { name: modelName }).click();
  await phone.pressButton(/^Client:/);
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Ambar Jewels' }).click();
  await fillTimesAndLocation(phone, times);
}

export function scrollToSection(phone, title) {
  return phone.getText(title, { exact: true }).evaluate((element) => element.scrollIntoView());
}
