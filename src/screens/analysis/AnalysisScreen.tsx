import { useIsFocused } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';

import { CaptureError } from '../../actions/capture/CaptureError';
import { Button } from '../../components/Button';
import { Footer } from '../../components/layout/Footer';
import { StackHeader } from '../../components/layout/Headers';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { Message } from '../../components/Message';
import { EmptyState } from '../../components/ScreenStates';
import { Text } from '../../components/Text';
import { listPages } from '../../domain/attachments';
import { useLocale } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useCapture } from '../capture/useCapture';
import { ScanningPage } from './ScanningPage';
import { SlipChooser } from './SlipChooser';
import { StepList } from './StepList';
import { useAnalysis } from './useAnalysis';

function AnalysisFailure({
  error,
  navigation,
  route,
}: ScreenProps<'Analysis'> & { error: unknown }): ReactNode {
  const { t } = useLocale();
  const { openCapture } = useCapture();
  const { target, maxPageCount } = route.params;
  const captureError = error instanceof CaptureError ? error : null;

  function chooseAgain(): Promise<void> {
    navigation.goBack();
    return openCapture({ target, maxPageCount });
  }

  return (
    <>
      <ScrollContent>
        <EmptyState
          icon={FileX}
          tone="warning"
          title={t('analysis.failedTitle')}
          message={t(`analysis.error.${captureError?.code ?? 'unknown'}`)}
        >
          <Text variant="label" color="textSecondary" align="center" numberOfLines={2}>
            {captureError?.fileName}
          </Text>
        </EmptyState>
      </ScrollContent>
      <Footer>
        <Button label={t('analysis.chooseAgain')} onPress={chooseAgain} />
      </Footer>
    </>
  );
}

function RunningAnalysis(props: ScreenProps<'Analysis'>): ReactNode {
  const { t } = useLocale();
  const { state, progress, skipReading, continueWithSlips } = useAnalysis(props);
  const pages = listPages(progress.files);
  return (
    <Screen>
      <StackHeader exit="close" />
      {state.phase === 'failed' && <AnalysisFailure error={state.error} {...props} />}
      {state.phase === 'choosingSlips' && (
        <SlipChooser
          slips={state.capture.analysis.slips}
          onContinue={(slips) => continueWithSlips(state.capture, slips)}
        />
      )}
      {state.phase === 'running' && (
        <>
          <ScrollContent paddingBottom={0}>
            <ScanningPage page={pages[0]} />
            <Message title={t('analysis.title')} message={t('analysis.message')} />
            <StepList
              progress={progress}
              pageCount={pages.length || props.route.params.files.length}
            />
          </ScrollContent>
          <Footer>
            <Button variant="plain" label={t('analysis.skip')} onPress={skipReading} />
          </Footer>
        </>
      )}
    </Screen>
  );
}

/** Files that arrive together open one screen each. Each starts when the user reaches it. */
export function AnalysisScreen(props: ScreenProps<'Analysis'>): ReactNode {
  const isFocused = useIsFocused();
  const [hasStarted, setHasStarted] = useState(isFocused);
  if (isFocused && !hasStarted) setHasStarted(true);
  return hasStarted ? <RunningAnalysis {...props} /> : null;
}
