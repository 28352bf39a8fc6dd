import { isEqual } from 'es-toolkit/predicate/isEqual';
import Printer from 'lucide-react-native/icons/printer';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import {
  createLetterPdf,
  proposeLetterText,
  rememberParties,
  type LetterParties,
  type LetterText,
} from '../../actions/sharing/noticeLetter';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { TextField, type TextFieldProps } from '../../components/fields/TextField';
import { ButtonRow } from '../../components/layout/Footer';
import { FormContent } from '../../components/layout/FormContent';
import { Footnote, Section } from '../../components/layout/Section';
import { calculateContractPeriod, getLastNoticeDate } from '../../domain/contractPeriods';
import type { Contract } from '../../domain/document';
import { LANGUAGES, type Language } from '../../domain/settings';
import { useActionContext, useSettings, useToday } from '../../hooks/appState';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getLocale } from '../../i18n/locale';
import { LANGUAGE_NAMES } from '../../i18n/translator';
import { useLocale } from '../../i18n/useLocale';

export function LetterForm({ contract }: { contract: Contract }): ReactNode {
  const { t, formatDate } = useLocale();
  const context = useActionContext();
  const settings = useSettings();
  const today = useToday();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [language, setLanguage] = useState(settings.language);
  const [parties, setParties] = useState<LetterParties>({
    senderAddress: settings.senderAddress ?? '',
    recipientAddress: contract.details.recipientAddress ?? contract.issuer ?? '',
    contractNumber: contract.details.contractNumber ?? '',
  });
  // Kept for each language, so that switching the language never discards typed text.
  const [editedTexts, setEditedTexts] = useState<Partial<Record<Language, LetterText>>>({});
  const [lastSent, setLastSent] = useState({ parties, editedTexts });
  const [showsErrors, setShowsErrors] = useState(false);
  useDiscardGuard(!isEqual(lastSent, { parties, editedTexts }));

  const letterLocale = getLocale({ language, country: settings.country });
  const text = editedTexts[language] ?? proposeLetterText(letterLocale, contract, today);
  const { cancelDeadline } = calculateContractPeriod(contract.details, today);
  const { printer, sharing } = context.services;

  async function sendLetter(sendPdf: (uri: string) => Promise<void>): Promise<void> {
    if (parties.senderAddress.trim() === '' || parties.recipientAddress.trim() === '') {
      setShowsErrors(true);
      AccessibilityInfo.announceForAccessibility(t('letter.addressRequired'));
      return scrollRef.current?.scrollTo({ y: 0 });
    }
    await rememberParties(context, contract.id, parties);
    await sendPdf(await createLetterPdf(context, letterLocale, { ...parties, ...text }));
    setLastSent({ parties, editedTexts });
  }

  function bindParty(name: keyof LetterParties): TextFieldProps {
    const isMissing = name !== 'contractNumber' && parties[name].trim() === '';
    return {
      label: t(`letter.${name}`),
      value: parties[name],
      error: showsErrors && isMissing ? t('letter.addressRequired') : undefined,
      onChangeText: (value) => setParties({ ...parties, [name]: value }),
    };
  }

  function bindText(name: keyof LetterText): TextFieldProps {
    return {
      label: t(`letter.${name}`),
      value: text[name],
      onChangeText: (value) =>
        setEditedTexts({ ...editedTexts, [language]: { ...text, [name]: value } }),
    };
  }

  return (
    <FormContent
      scrollRef={scrollRef}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Printer}
            label={t('letter.print')}
            onPress={() => sendLetter((uri) => printer.printPdf(uri))}
          />
          <Button
            icon={Share}
            label={t('letter.share')}
            onPress={() => sendLetter((uri) => sharing.shareFile(uri, 'application/pdf'))}
          />
        </ButtonRow>
      }
    >
      <Banner
        icon={Scale}
        tone="contract"
        title={t('letter.noAdviceTitle')}
        message={t('letter.noAdviceMessage')}
      />
      <RowGroup>
        <TextField
          {...bindParty('senderAddress')}
          placeholder={t('letter.addressPlaceholder')}
          lineCount={3}
          autoCapitalize="words"
        />
        <TextField
          {...bindParty('recipientAddress')}
          placeholder={t('letter.addressPlaceholder')}
          lineCount={3}
          autoCapitalize="words"
        />
        <TextField
          {...bindParty('contractNumber')}
          placeholder={t('common.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </RowGroup>
      <Section title={t('letter.language')}>
        <ChipGroup>
          {LANGUAGES.map((option) => (
            <Chip
              key={option}
              variant="surface"
              label={LANGUAGE_NAMES[option]}
              isSelected={option === language}
              onPress={() => setLanguage(option)}
            />
          ))}
        </ChipGroup>
        <RowGroup>
          <TextField {...bindText('subject')} />
          <TextField {...bindText('body')} lineCount={12} />
        </RowGroup>
        <Footnote>
          {t('letter.sendingHint', {
            date: formatDate(getLastNoticeDate(cancelDeadline), 'long'),
          })}
        </Footnote>
      </Section>
    </FormContent>
  );
}
