// nanoid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { NavigationBar } from 'expo-navigation-bar';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useState } from 'react';

import { App } from './src/App';
import { deleteStaleCacheFiles } from './src/platform/cacheFiles';
import { createDeviceServices } from './src/platform/createDeviceServices';

// App hides the splash screen when its fonts and database are ready.
void preventAutoHideAsync();

void deleteStaleCacheFiles();

function PhoneRoot(): ReactElement {
  // Android mounts a new root for each activity, and each activity has its own launch URL.
  const [services] = useState(createDeviceServices);

  return (
    <>
      <NavigationBar style="auto" />
      <App services={services} />
    </>
  );
}

registerRootComponent(PhoneRoot);
