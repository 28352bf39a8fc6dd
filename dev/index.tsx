import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../src/App';
import { Controls } from './frame/Controls';
import { isWideWindow, showPhoneFrame } from './frame/phoneFrame';
import { prepareDevice } from './prepareDevice';
import { previewServices } from './services/previewServices';

function Preview(): ReactElement {
  return (
    <>
      <App services={previewServices} />
      <Controls />
    </>
  );
}

async function startPreview(): Promise<void> {
  if (isWideWindow()) return showPhoneFrame();
  await prepareDevice();
  registerRootComponent(Preview);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = `The preview did not start. ${String(error)}`;
  console.error(error);
});
