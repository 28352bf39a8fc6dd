import { findDocument } from '../../database/readDocuments';
import { writeSettings } from '../../database/settings';
import { calculateContractPeriod, getLastDay } from '../../domain/contractPeriods';
import { advanceTimestamp, toIsoDate, type IsoDate } from '../../domain/dates';
import type { Contract } from '../../domain/document';
import type { Locale } from '../../i18n/locale';
import { getToday, type ActionContext } from '../ActionContext';
import { storeDocuments } from '../documents/storeDocuments';
import { createPdfDocument, renderParagraph } from './pdfDocuments';

export interface LetterParties {
  senderAddress: string;
  recipientAddress: string;
  contractNumber: string;
}

export interface LetterText {
  subject: string;
  body: string;
}

export type NoticeLetter = LetterParties & LetterText;

/** The text that the user starts from. `locale` is the letter's, which can differ from the app's. */
export function proposeLetterText(
  { t, formatDate }: Locale,
  { title, details }: Contract,
  today: IsoDate,
): LetterText {
  const template = details.isHealthInsuranceCH ? 'healthInsurance' : 'contract';
  const date = formatDate(getLastDay(calculateContractPeriod(details, today)), 'long');
  const paragraphs = [
    t('letter.salutation'),
    t(`letter.${template}.notice`, { date }),
    t('letter.confirmation'),
    t('letter.closing'),
  ];
  return { subject: t(`letter.${template}.subject`, { title }), body: paragraphs.join('\n\n') };
}

/** Stores the sender for all letters, and the recipient and number for this contract. */
export function rememberParties(
  context: ActionContext,
  contractId: string,
  parties: LetterParties,
): Promise<void> {
  const now = context.services.clock.getNow();
  const recipientAddress = parties.recipientAddress.trim() || null;
  const contractNumber = parties.contractNumber.trim() || null;
  return context.database.runTransaction(async (session) => {
    await writeSettings(session, { senderAddress: parties.senderAddress.trim() || null });
    const contract = await findDocument(session, contractId);
    if (contract?.type !== 'contract') return;
    if (
      contract.details.recipientAddress === recipientAddress &&
      contract.details.contractNumber === contractNumber
    )
      return;

    const details = { ...contract.details, recipientAddress, contractNumber };
    const updatedAt = advanceTimestamp(contract.updatedAt, now);
    await storeDocuments(session, [{ ...contract, details, updatedAt }], toIsoDate(now));
  });
}

/** Returns the URI of a temporary PDF. The recipient sits in a Swiss envelope's right-hand window. */
export function createLetterPdf(
  context: ActionContext,
  { t, formatDate }: Locale,
  letter: NoticeLetter,
): Promise<string> {
  const senderAddress = letter.senderAddress.trim();
  const number = letter.contractNumber.trim();
  const subjectLines = [letter.subject, number && t('letter.numberLine', { number })];
  const paragraphs = [
    renderParagraph(senderAddress, 'min-height: 24mm'),
    renderParagraph(letter.recipientAddress.trim(), 'min-height: 32mm; margin-left: 94mm'),
    renderParagraph(formatDate(getToday(context), 'long'), 'margin-left: 94mm'),
    renderParagraph(subjectLines.filter(Boolean).join('\n'), 'font-weight: bold'),
    renderParagraph(letter.body, 'margin-bottom: 22mm'),
    renderParagraph(senderAddress.split('\n')[0] ?? ''),
  ];
  return createPdfDocument(context, letter.subject, paragraphs.join(''));
}
