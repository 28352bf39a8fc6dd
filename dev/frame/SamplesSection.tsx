import type { ReactElement } from 'react';

import { SAMPLE_NAMES, type SampleName } from '../samples/sampleNames';
import { getScenario, updateScenario } from '../scenario';
import { getToday } from '../services/clock';
import { copyIntoSandbox, pickFiles } from '../services/filePicker';
import { incomingFiles } from '../services/previewServices';
import { downloadFile } from '../services/sharing';

const SAMPLE_LABELS: Record<SampleName, string> = {
  electricity: 'Electricity QR-bill',
  receipt: 'Receipt with warranty',
  contract: 'Gym contract',
  tax: 'Tax instalments',
  letter: 'Letter with a web code',
};

async function createSampleFile(name: SampleName): Promise<File> {
  const { createSamplePdf } = await import('../samples/createSamplePdf');
  const { bytes } = await createSamplePdf(name, getToday());
  return new File([bytes], `${name}.pdf`, { type: 'application/pdf' });
}

async function openSample(name: SampleName): Promise<void> {
  incomingFiles.emitEvent([await copyIntoSandbox(await createSampleFile(name))]);
}

async function openPickedFiles(): Promise<void> {
  const files = await pickFiles('');
  if (files.length > 0) incomingFiles.emitEvent(files);
}

export function SamplesSection(): ReactElement {
  return (
    <section>
      <h2>Documents</h2>
      <p>The camera sees the selected one.</p>
      {SAMPLE_NAMES.map((name) => (
        <div key={name} className="row" role="group" aria-label={SAMPLE_LABELS[name]}>
          <label>
            <input
              type="radio"
              name="sample"
              defaultChecked={name === getScenario().sample}
              onClick={() => updateScenario({ sample: name })}
            />
            {SAMPLE_LABELS[name]}
          </label>
          <button onClick={() => void openSample(name)}>Open</button>
          <button onClick={() => void createSampleFile(name).then(downloadFile)}>Download</button>
        </div>
      ))}
      <button onClick={() => void openPickedFiles()}>Open your own file with Due Dates…</button>
    </section>
  );
}
