import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { OverlayHost } from '../components/overlays/OverlayHost';
import { ToastHost } from '../components/overlays/Toast';
import { useSettings } from '../hooks/appState';
import { useLocale } from '../i18n/useLocale';
import { RootNavigator } from '../navigation/RootNavigator';
import { useTheme } from '../theme/useTheme';
import { BlockingScreen } from './BlockingScreen';
import { FailureScreen } from './FailureScreen';
import { useAppLock } from './useAppLock';
import { useIncomingFiles } from './useIncomingFiles';
import { useNotificationResponses } from './useNotificationResponses';
import { useWaitUntil } from './useWaitUntil';

function SystemEventHandlers({ isUnlocked }: { isUnlocked: boolean }): ReactNode {
  const { onboarded } = useSettings();
  const waitUntilUnlocked = useWaitUntil(isUnlocked);
  const waitUntilReady = useWaitUntil(isUnlocked && onboarded);
  useIncomingFiles(waitUntilUnlocked, waitUntilReady);
  useNotificationResponses(waitUntilReady);
  return null;
}

function Navigation({ isUnlocked }: { isUnlocked: boolean }): ReactNode {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <ToastHost>
        <OverlayHost>
          <RootNavigator />
          <SystemEventHandlers isUnlocked={isUnlocked} />
        </OverlayHost>
      </ToastHost>
    </NavigationContainer>
  );
}

/** The lock covers the screens without unmounting them, so an open draft survives it. */
export function RunningApp(): ReactNode {
  const { t } = useLocale();
  const { isUnlocked, unlockApp } = useAppLock();
  return (
    <>
      <View collapsable={false} aria-hidden={!isUnlocked} style={styles.content}>
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => (
            <FailureScreen failure="render" onRetry={resetErrorBoundary} />
          )}
        >
          <Navigation isUnlocked={isUnlocked} />
        </ErrorBoundary>
      </View>
      {!isUnlocked && (
        <View style={StyleSheet.absoluteFill}>
          <BlockingScreen
            icon={Lock}
            tone="link"
            title={t('shell.lock.title')}
            message={t('shell.lock.message')}
            buttonLabel={t('shell.lock.unlock')}
            onPress={unlockApp}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, overflow: 'hidden' } });
