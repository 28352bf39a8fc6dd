import { createContractInput } from '../../../test/factories';
import {
  createContextWith,
  createTestContext,
  editDocument,
  loadDocument,
} from '../../../test/testContext';
import { HEALTH_INSURANCE_TERMS } from '../../domain/contractPeriods';
import { getLocale } from '../../i18n/locale';
import { decideContract } from '../documents/changeStatus';
import { loadSettings } from '../loadSettings';
import { createLetterPdf, proposeLetterText, rememberParties } from './noticeLetter';

const ENGLISH = getLocale({ language: 'en', country: 'CH' });
const PARTIES = {
  senderAddress: 'Sender\nSeeweg 1',
  recipientAddress: 'Fitpunkt AG\nPostfach',
  contractNumber: 'A-17',
};

async function proposeText(input, locale = ENGLISH) {
  const { context, id } = await createContextWith(createContractInput(input));
  return proposeLetterText(locale, await loadDocument(context, id), '2027-01-09');
}

test('cancels as of the last day or the next possible date', async () => {
  expect((await proposeText({})).body).toMatch(/as of 30\sApril\s2027 or the next possible date/);
});

test('names the earliest end, also after "Kept"', async () => {
  const { context, id } = await createContextWith(createContractInput());
  await decideContract(context, id, 'kept');
  const { body } = proposeLetterText(ENGLISH, await loadDocument(context, id), '2027-01-09');
  expect(body).toMatch(/as of 30\sApril\s2027/);
});

test('writes in the chosen language', async () => {
  const { body } = await proposeText({}, getLocale({ language: 'fr', country: 'CH' }));
  expect(body).toMatch(/30\savril\s2027/);
});

test('limits a health-insurance notice to basic cover', async () => {
  const { body } = await proposeText(HEALTH_INSURANCE_TERMS);
  expect(body).toMatch(/basic health insurance as of 31\sDecember\s2027/);
});

test('takes the title into the subject unchanged', async () => {
  const title = 'R&D <b> {{date}} $t(letter.closing) $&';
  expect((await proposeText({ title })).subject).toBe(`Notice of cancellation: ${title}`);
});

test.each(['senderAddress', 'recipientAddress', 'contractNumber', 'subject', 'body'])(
  'markup in %s stays text',
  async (field) => {
    const context = await createTestContext();
    const letter = { ...PARTIES, subject: 'Notice', body: 'Text', [field]: '<b>A&B' };
    await createLetterPdf(context, ENGLISH, letter);
    const [{ html }] = context.services.printer.createdPdfs;
    expect(html).toContain('&lt;b&gt;A&amp;B');
    expect(html).not.toContain('<b>');
  },
);

test('names the PDF after the subject', async () => {
  const letter = { ...PARTIES, subject: 'Kündigung: A/B', body: 'Text' };
  const uri = await createLetterPdf(await createTestContext(), ENGLISH, letter);
  expect(uri).toMatch(/\/K%C3%BCndigung%20A%20B\.pdf$/);
});

test('remembers the sender for all letters', async () => {
  const { context, id } = await createContextWith(createContractInput());
  await rememberParties(context, id, PARTIES);
  expect((await loadSettings(context)).senderAddress).toBe(PARTIES.senderAddress);
});

test('remembers the recipient and number across an edit of the terms', async () => {
  const { context, id } = await createContextWith(createContractInput());
  await rememberParties(context, id, PARTIES);
  await editDocument(context, id, { noticeValue: 2 });
  const { senderAddress, ...expectedDetails } = PARTIES;
  expect((await loadDocument(context, id)).details).toMatchObject(expectedDetails);
});
