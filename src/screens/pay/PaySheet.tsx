import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getPaymentPayload, sendToBankingApp } from '../../actions/sharing/payment';
import { renderSwissQrCode } from '../../actions/sharing/swissQrCode';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import type { CloseOverlay } from '../../components/overlays/OverlayHost';
import { Sheet } from '../../components/overlays/Sheet';
import { Row } from '../../components/Row';
import { useCopy } from '../../components/useCopy';
import type { LocatedFile } from '../../domain/attachments';
import { hasPaymentSlip, type BillSeries } from '../../domain/billSeries';
import { supportsQrBills } from '../../domain/countries';
import type { Bill } from '../../domain/document';
import { toDecimalString } from '../../domain/money';
import { useActionContext, useSettings } from '../../hooks/appState';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useLocale } from '../../i18n/useLocale';
import { PAPER_COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { useHeightClass } from '../../theme/windowSize';

const CODE_SIZES = { short: 132, medium: 168, tall: 184 };

/** `returned`: the user has been to another app, where they may have paid. */
export type PayOutcome = 'returned' | 'addSlip';

function CopyRow({ title, text }: { title: string; text: string }): ReactNode {
  const { copyIcon, copyText } = useCopy(text);
  return <Row title={title} accessory={copyIcon} onPress={copyText} />;
}

function PaymentCode({ payload }: { payload: string }): ReactNode {
  const { t } = useLocale();
  const size = CODE_SIZES[useHeightClass()];
  const svg = useMemo(() => renderSwissQrCode(payload), [payload]);
  return (
    <View accessible role="img" accessibilityLabel={t('pay.code')} style={styles.code}>
      <SvgXml xml={svg} width={size} height={size} />
    </View>
  );
}

export interface PaySheetProps {
  bill: Bill;
  files: LocatedFile[];
  series: BillSeries | null;
}

export function PaySheet({
  bill,
  files,
  series,
  close,
}: PaySheetProps & { close: CloseOverlay<PayOutcome> }): ReactNode {
  const locale = useLocale();
  const { t, formatMoney } = locale;
  const context = useActionContext();
  const { country } = useSettings();
  const { amount, currency, iban, reference, creditorName, qrPayload } = bill.details;
  const payload = getPaymentPayload(bill.details);
  const needsSlip = series !== null && !series.reusesPaymentSlip && !hasPaymentSlip(bill.details);
  const recipient = creditorName ?? bill.issuer;

  const hasLeftRef = useRef(false);
  useAppStateListener((state) => {
    if (state === 'background') hasLeftRef.current = true;
    if (state === 'active' && hasLeftRef.current) close('returned');
  });

  async function sendBill(): Promise<void> {
    await sendToBankingApp(context, locale, bill, files);
    close('returned');
  }

  return (
    <Sheet
      align="center"
      title={
        amount === null
          ? t('pay.action')
          : t('pay.title', { amount: formatMoney(amount, currency) })
      }
      message={recipient ? t('pay.recipient', { name: recipient }) : undefined}
      onDismiss={close}
    >
      {payload !== null && <PaymentCode payload={payload} />}
      {needsSlip && (
        <Banner
          icon={QrCode}
          tone="link"
          title={t('pay.needsSlipTitle')}
          message={t('pay.needsSlipMessage')}
        />
      )}
      {payload === null && qrPayload !== null && (
        <Banner icon={QrCode} title={t('pay.mismatchTitle')} message={t('pay.mismatchMessage')} />
      )}
      <RowGroup>
        {iban !== null && <CopyRow title={t('pay.copyIban')} text={iban} />}
        {reference !== null && <CopyRow title={t('pay.copyReference')} text={reference} />}
        {amount !== null && <CopyRow title={t('pay.copyAmount')} text={toDecimalString(amount)} />}
      </RowGroup>
      {payload === null && (needsSlip || supportsQrBills(country)) && (
        <Button
          variant={needsSlip ? 'primary' : 'secondary'}
          icon={ScanLine}
          label={t('capture.title.paymentSlip')}
          onPress={() => close('addSlip')}
        />
      )}
      {payload !== null && <Button icon={Share} label={t('pay.send')} onPress={sendBill} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    padding: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: PAPER_COLORS.paper,
  },
});
