import { xor } from 'es-toolkit/array/xor';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';

import type { PaymentSlip } from '../../analysis/types';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Footer } from '../../components/layout/Footer';
import { ScrollContent } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { joinParts } from '../../components/lists/describeDocument';
import { Message } from '../../components/Message';
import { useToast } from '../../components/overlays/Toast';
import { sumByCurrency } from '../../domain/money';
import { useToday } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';

interface SlipChooserProps {
  slips: PaymentSlip[];
  onContinue: (selectedSlips: PaymentSlip[]) => Promise<void>;
}

export function SlipChooser({ slips, onContinue }: SlipChooserProps): ReactNode {
  const { t, formatMoney, formatNearDate, formatTotals } = useLocale();
  const today = useToday();
  const showToast = useToast();
  const [excludedSlips, setExcludedSlips] = useState<PaymentSlip[]>([]);
  const hasOneCreditor = new Set(slips.map(({ qrBill }) => qrBill.creditorName)).size === 1;
  const selectedSlips = slips.filter((slip) => !excludedSlips.includes(slip));

  function describeSlip({ qrBill, suggestions: { dueDate }, pageIndex }: PaymentSlip): string {
    const due =
      dueDate && t('upcoming.future.due', { date: formatNearDate(dueDate.value, 'short', today) });
    return joinParts(
      due,
      t('pages.page', { page: pageIndex + 1 }),
      hasOneCreditor ? null : qrBill.creditorName,
    );
  }

  return (
    <>
      <ScrollContent>
        <Message
          icon={QrCode}
          tone="success"
          title={t('analysis.slips.title', { count: slips.length })}
          message={t('analysis.slips.message')}
        />
        <Section
          title={t('analysis.slips.selected')}
          value={formatTotals(sumByCurrency(selectedSlips.map(({ qrBill }) => qrBill)))}
        >
          <RowGroup inset="tile">
            {slips.map((slip, index) => (
              <ChoiceRow
                key={index}
                role="checkbox"
                icon={QrCode}
                tone="bill"
                title={
                  slip.qrBill.amount === null
                    ? t('detail.noAmount')
                    : formatMoney(slip.qrBill.amount, slip.qrBill.currency)
                }
                subtitle={describeSlip(slip)}
                isChecked={selectedSlips.includes(slip)}
                onPress={() => setExcludedSlips(xor(excludedSlips, [slip]))}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
      <Footer>
        <Button
          label={t('analysis.slips.review', { count: selectedSlips.length })}
          onPress={() =>
            selectedSlips.length > 0
              ? onContinue(selectedSlips)
              : showToast({ message: t('analysis.slips.noneSelected') })
          }
        />
      </Footer>
    </>
  );
}
