import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useSettings } from '../hooks/appState';
import { AnalysisScreen } from '../screens/analysis/AnalysisScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { DetailScreen } from '../screens/detail/DetailScreen';
import { NoticeLetterScreen } from '../screens/noticeLetter/NoticeLetterScreen';
import { SetupScreen } from '../screens/onboarding/SetupScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { CropScreen } from '../screens/pages/CropScreen';
import { PagesScreen } from '../screens/pages/PagesScreen';
import { PageViewerScreen } from '../screens/pages/PageViewerScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { CountryScreen } from '../screens/settings/CountryScreen';
import { DefaultRemindersScreen } from '../screens/settings/DefaultRemindersScreen';
import { ReminderCheckScreen } from '../screens/settings/ReminderCheckScreen';
import { useTheme } from '../theme/useTheme';
import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

/** No screen is a native modal, which would cover the app's sheets, toasts and lock screen. */
export function RootNavigator(): ReactNode {
  const { onboarded } = useSettings();
  const statusBarStyle = useTheme().scheme === 'dark' ? 'light' : 'dark';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle }}>
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Analysis" component={AnalysisScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="Pages" component={PagesScreen} />
          <Stack.Screen name="Detail" component={DetailScreen} />
          <Stack.Screen name="NoticeLetter" component={NoticeLetterScreen} />
          <Stack.Screen name="DefaultReminders" component={DefaultRemindersScreen} />
          <Stack.Screen name="ReminderCheck" component={ReminderCheckScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          {/* These are dark in both themes. They use drags, so only a swipe from the edge goes back. */}
          <Stack.Group screenOptions={{ statusBarStyle: 'light', fullScreenGestureEnabled: false }}>
            <Stack.Screen name="Scanner" component={ScannerScreen} />
            <Stack.Screen name="Crop" component={CropScreen} />
            <Stack.Screen name="PageViewer" component={PageViewerScreen} />
          </Stack.Group>
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Setup" component={SetupScreen} />
        </>
      )}
      <Stack.Screen name="Country" component={CountryScreen} navigationKey={String(onboarded)} />
    </Stack.Navigator>
  );
}
