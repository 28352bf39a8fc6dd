import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FilePen from 'lucide-react-native/icons/file-pen';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import type { DocumentRecord } from '../../actions/documents/loadDocumentRecord';
import { Button } from '../../components/Button';
import { ButtonRow, Footer } from '../../components/layout/Footer';
import { useIsCovered } from '../../components/layout/useIsCovered';
import { supportsQrBills, type CountryCode } from '../../domain/countries';
import type { Bill } from '../../domain/document';
import { isOpen } from '../../domain/documentStatus';
import { needsPayment } from '../../domain/reminders/occurrences';
import { useSettings } from '../../hooks/appState';
import { useStatusActions } from '../../hooks/useStatusActions';
import { useLocale } from '../../i18n/useLocale';
import { usePayment } from '../pay/usePayment';

/** False when there is nothing to pay, or nothing that the Pay sheet could show. */
function offersPayment({ details }: Bill, country: CountryCode): boolean {
  if (!needsPayment({ payment: details })) return false;
  return supportsQrBills(country) || (details.amount ?? details.iban ?? details.reference) !== null;
}

export function DetailFooter({
  record: { document, files, series },
}: {
  record: DocumentRecord;
}): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { markDone, restoreWithUndo } = useStatusActions();
  const { country } = useSettings();
  const payBill = usePayment();
  const isCovered = useIsCovered();
  const isDocumentOpen = isOpen(document);

  return (
    // The key mounts a new footer when its buttons change, which makes it ignore a double tap.
    <Footer key={String(isDocumentOpen)} isCovered={isCovered}>
      <ButtonRow>
        {document.type === 'bill' && isDocumentOpen && offersPayment(document, country) && (
          <Button
            variant="secondary"
            icon={QrCode}
            label={t('pay.action')}
            onPress={() => payBill({ bill: document, files, series })}
          />
        )}
        {document.type === 'contract' && isDocumentOpen && (
          <Button
            variant="secondary"
            icon={FilePen}
            label={t('letter.action')}
            onPress={() => navigation.navigate('NoticeLetter', { documentId: document.id })}
          />
        )}
        {document.type === 'warranty' && files.length > 0 && (
          <Button
            variant="secondary"
            icon={ReceiptText}
            label={t('detail.showReceipt')}
            onPress={() => navigation.navigate('PageViewer', { files, initialPageIndex: 0 })}
          />
        )}
        {isDocumentOpen ? (
          <Button icon={Check} label={t('status.markDone')} onPress={() => markDone(document.id)} />
        ) : (
          <Button
            variant="secondary"
            icon={Undo2}
            label={t('status.restore')}
            onPress={() => restoreWithUndo(document.id)}
          />
        )}
      </ButtonRow>
    </Footer>
  );
}
