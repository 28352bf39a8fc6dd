import { parseQrBill } from '../../analysis/qrBill/parseQrBill';
import { setPayloadAmount } from '../../analysis/qrBill/setPayloadAmount';
import { isPdf, type LocatedFile } from '../../domain/attachments';
import type { Bill, PaymentDetails } from '../../domain/document';
import { formatIban, formatReference } from '../../domain/paymentCodes';
import type { Locale } from '../../i18n/locale';
import type { ActionContext } from '../ActionContext';
import { createPdfDocument, renderParagraph } from './pdfDocuments';
import { shareOriginal } from './shareOriginal';
import { CODE_SIZE, renderSwissQrCode } from './swissQrCode';

function agreesWithFields(payload: string, details: PaymentDetails): boolean {
  const qrBill = parseQrBill(payload);
  return (
    qrBill?.isNotice === false &&
    qrBill.iban === details.iban &&
    qrBill.reference === details.reference &&
    qrBill.currency === details.currency &&
    qrBill.amount === details.amount
  );
}

/**
 * The bill's QR payload with the saved amount. Null when there is none, when it is a notice that
 * is not for payment, or when the user has since changed the IBAN, reference or currency.
 */
export function getPaymentPayload(details: PaymentDetails): string | null {
  if (details.qrPayload === null || parseQrBill(details.qrPayload)?.isNotice !== false) return null;
  const payload = setPayloadAmount(details.qrPayload, details.amount);
  return agreesWithFields(payload, details) ? payload : null;
}

/** With a second code in the PDF, the banking app could pay the wrong one. */
function findPayablePdf(
  files: readonly LocatedFile[],
  details: PaymentDetails,
): LocatedFile | undefined {
  return files.find(
    (file) =>
      isPdf(file) &&
      file.qrPayloads?.length === 1 &&
      file.qrPayloads.every((payload) => agreesWithFields(payload, details)),
  );
}

function renderPaymentPart(
  { t, formatMoney }: Locale,
  { title, details }: Bill,
  payload: string,
): string {
  const { iban, creditorName, reference, amount, currency } = details;
  const fields = [
    [t('pay.payableTo'), [formatIban(iban ?? ''), creditorName].filter(Boolean).join('\n')],
    [t('fields.reference'), reference && formatReference(reference)],
    [t('fields.amount'), amount !== null && formatMoney(amount, currency)],
  ] as const;
  return [
    renderParagraph(title, 'font-size: 16pt; font-weight: bold'),
    `<div style="width: ${CODE_SIZE}mm; height: ${CODE_SIZE}mm; margin-bottom: 10mm">${renderSwissQrCode(payload)}</div>`,
    ...fields.flatMap(([label, value]) =>
      value ? [renderParagraph(label, 'margin: 0; font-weight: bold'), renderParagraph(value)] : [],
    ),
  ].join('');
}

/** Shares a PDF whose only QR code agrees with the saved fields. */
export async function sendToBankingApp(
  context: ActionContext,
  locale: Locale,
  bill: Bill,
  files: readonly LocatedFile[],
): Promise<void> {
  const original = findPayablePdf(files, bill.details);
  if (original) return shareOriginal(context, original, bill.title);

  const payload = getPaymentPayload(bill.details);
  if (payload === null)
    throw new Error(`Bill ${bill.id} has no QR payload that agrees with its fields`);
  const uri = await createPdfDocument(
    context,
    bill.title,
    renderPaymentPart(locale, bill, payload),
  );
  await context.services.sharing.shareFile(uri, 'application/pdf');
}
