import { expect } from '@playwright/test';

export const REF_CODE_PATTERN = /^[A-Z\d]{8}$/;

export const ENQUIRY_TEXT = {
  City: 'Jaipur',
  Message: 'Three-day festive campaign, print and digital.',
  Name: 'Nisha Verma',
  Company: 'Gulmohar Studio',
  Email: 'nisha@gulmohar.test',
  Phone: '098765-43210',
};

export async function openEnquiryForm(phone, backend, modelNames = ['Meher Sethi']) {
  const models = await Promise.all(modelNames.map((name) => backend.findModel(name)));
  await phone.page.goto(`/enquiries/new?modelIds=${models.map(({ id }) => id).join()}`);
  await expect(phone.getInput('City')).toBeVisible();
}

/** Opens the calendar and marks the 12th to the 14th of next month. */
export async function markShootDates(phone) {
  await phone.pressButton(/^Dates/);
  for (const name of ['Next', '12', '14']) await phone.pressButton(name);
}

export async function fillEnquiryForm(phone, text = {}) {
  await markShootDates(phone);
  await phone.pressButton(/^Use 12–14/);
  await phone.selectOption('Campaign');
  for (const [label, value] of Object.entries({ ...ENQUIRY_TEXT, ...text })) {
    await phone.getInput(label).fill(value);
  }
}
