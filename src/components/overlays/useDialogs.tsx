import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { SPACING } from '../../theme/metrics';
import { Button, type ButtonVariant } from '../Button';
import { RowGroup } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import type { MessageProps } from '../Message';
import { Row, type RowProps } from '../Row';
import { DateTimeOverlay, type DateTimeRequest } from './DateTimeOverlay';
import { useOverlays, type CloseOverlay } from './OverlayHost';
import { Sheet } from './Sheet';

interface Question<Answer> extends MessageProps {
  answers: { value: Answer; label: string; variant?: ButtonVariant }[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
}

export interface Option<Value> extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: Value;
}

interface OptionList<Value> extends Pick<MessageProps, 'title' | 'message'> {
  options: Option<Value>[];
  /** With this property, even as null, the options are radio buttons. Otherwise they are commands. */
  selectedValue?: Value | null;
  dismissLabel?: string;
}

/** Each function resolves to undefined when the user dismisses its sheet. */
interface Dialogs {
  askQuestion: <const Answer>(question: Question<Answer>) => Promise<Answer | undefined>;
  chooseOption: <const Value>(list: OptionList<Value>) => Promise<Value | undefined>;
  pickDateTime: (request: DateTimeRequest) => Promise<string | undefined>;
}

function QuestionSheet<Answer>({
  answers,
  dismissLabel,
  close,
  ...heading
}: Question<Answer> & { close: CloseOverlay<Answer> }): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet align="center" onDismiss={close} {...heading}>
      <View style={{ gap: SPACING.sm }}>
        {answers.map(({ value, label, variant }) => (
          <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
        ))}
        <Button variant="secondary" label={dismissLabel ?? t('common.cancel')} onPress={close} />
      </View>
    </Sheet>
  );
}

function OptionSheet<Value>({
  options,
  selectedValue,
  dismissLabel,
  close,
  ...heading
}: OptionList<Value> & { close: CloseOverlay<Value> }): ReactNode {
  return (
    <Sheet onDismiss={close} {...heading}>
      <RowGroup inset={options.some(({ tone }) => tone) ? 'tile' : 'text'}>
        {options.map(({ value, ...row }) =>
          selectedValue === undefined ? (
            <Row key={row.title} accessory={null} onPress={() => close(value)} {...row} />
          ) : (
            <ChoiceRow
              key={row.title}
              isChecked={value === selectedValue}
              onPress={() => close(value)}
              {...row}
            />
          ),
        )}
      </RowGroup>
      {dismissLabel !== undefined && (
        <Button variant="secondary" label={dismissLabel} onPress={close} />
      )}
    </Sheet>
  );
}

export function useDialogs(): Dialogs {
  const { openOverlay } = useOverlays();
  return useMemo(
    () => ({
      askQuestion: <Answer,>(question: Question<Answer>) =>
        openOverlay<Answer>((close) => <QuestionSheet {...question} close={close} />),
      chooseOption: <Value,>(list: OptionList<Value>) =>
        openOverlay<Value>((close) => <OptionSheet {...list} close={close} />),
      pickDateTime: (request) =>
        openOverlay<string>((close) => <DateTimeOverlay {...request} close={close} />),
    }),
    [openOverlay],
  );
}
