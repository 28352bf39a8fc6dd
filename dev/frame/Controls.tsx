import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { NotificationsSection } from './NotificationsSection';
import { findControlsElement } from './phoneFrame';
import { SamplesSection } from './SamplesSection';
import { ScenarioSection } from './ScenarioSection';

/** Runs in the app's iframe, where the stand-ins are, and renders into the page around it. */
export function Controls(): ReactNode {
  const container = findControlsElement();
  if (!container) return null;
  return createPortal(
    <>
      <h1>Due Dates preview</h1>
      <p>The real app on a simulated phone. Escape closes a sheet.</p>
      <ScenarioSection />
      <SamplesSection />
      <NotificationsSection />
    </>,
    container,
  );
}
