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
import { isOpen } from '../../domain/documentStatus';
import { useStatusActions } from '../../hooks/useStatusActions';
import { useLocale } from '../../i18n/useLocale';
import { usePayment } from '../pay/usePayment';

export function DetailFooter({
  record: { document, files, series },
}: {
  record: DocumentRecord;
}): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { markDone, restoreWithUndo } = useStatusActions();
  const payBill = usePayment();
  const isDocumentOpen = isOpen(document);

  return (
    <Footer>
      <ButtonRow>
        {document.type === 'bill' &&
          isDocumentOpen &&
          document.details.amount !== 0 &&
          !document.details.isPaidAutomatically && (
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
