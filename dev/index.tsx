import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../src/App';
import type { Services } from '../src/services/Services';
import { Controls } from './frame/Controls';
import { isWideWindow, showPhoneFrame } from './frame/phoneFrame';
import { prepareDevice } from './prepareDevice';
import { getScenario } from './scenario';
import { injectFailure } from './services/failures';
import { previewServices } from './services/previewServices';

function Preview({ services }: { services: Services }): ReactElement {
  return (
    <>
      <App services={services} />
      <Controls />
    </>
  );
}

async function startPreview(): Promise<void> {
  if (isWideWindow()) return showPhoneFrame();
  await prepareDevice();
  const services = injectFailure(previewServices, getScenario().failure);
  registerRootComponent(() => <Preview services={services} />);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = `The preview did not start. ${String(error)}`;
  console.error(error);
});
