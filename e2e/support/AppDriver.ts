import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';
import type { Locator, Page } from '@playwright/test';

import { TITLES, type TitleKey } from '../../dev/household/titles';
import { createSamplePdf } from '../../dev/samples/createSamplePdf';
import type { SampleName } from '../../dev/samples/sampleNames';
import type { Language } from '../../src/domain/settings';
import { getTranslator } from '../../src/i18n/translator';

const TODAY = '2027-01-09';

export interface UploadFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

type Role = Parameters<Page['getByRole']>[0];

export async function createSampleFile(name: SampleName): Promise<UploadFile> {
  const { bytes } = await createSamplePdf(name, TODAY);
  return { name: `${name}.pdf`, mimeType: 'application/pdf', buffer: Buffer.from(bytes) };
}

/** Operates the preview by roles and labels, in any of the app's languages. */
export class AppDriver {
  readonly t;

  constructor(
    readonly page: Page,
    readonly language: Language = 'en',
  ) {
    this.t = getTranslator(language);
  }

  async openApp(query: string) {
    await this.page.goto(`/?today=${TODAY}&locale=${this.language}-CH&${query}`);
  }

  /** The control whose label is `label`, or starts with it and a comma. A sheet comes last. */
  findControl(label: string, role: Role = 'button'): Locator {
    const name = new RegExp(`^${escapeRegExp(label).replace(/\s/g, '\\s')}(,|$)`);
    return this.page.getByRole(role, { name }).last();
  }

  findText(text: string): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  /** Waits for sheets and toasts to finish moving, so that a closing one is not matched. */
  async waitForAnimations() {
    await this.page.waitForFunction(() =>
      document
        .getAnimations()
        .every(
          (animation) =>
            animation.playState !== 'running' ||
            animation.effect?.getTiming().iterations === Infinity,
        ),
    );
  }

  async pressControl(label: string, role: Role = 'button') {
    await this.findControl(label, role).click();
    await this.waitForAnimations();
  }

  selectTab(name: 'Upcoming' | 'Folders' | 'History' | 'Settings') {
    return this.pressControl(this.t(`tabs.${name}`), 'tab');
  }

  goBack() {
    return this.pressControl(this.t('common.back'));
  }

  async dismissSheet() {
    await this.page.keyboard.press('Escape');
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  async fillField(label: string, text: string) {
    const field = this.findControl(label, 'textbox');
    await field.fill(text);
    await field.blur();
  }

  async pickDate(label: string, date: string) {
    await this.pressControl(label);
    await this.page.getByTestId('date-time-picker').fill(date);
    await this.pressControl(this.t('common.done'));
  }

  async pickFile(label: string, file: UploadFile | string) {
    const choosing = this.page.waitForEvent('filechooser');
    await this.pressControl(label);
    await (await choosing).setFiles(file);
  }

  async swipeRow(label: string) {
    const row = this.findControl(label);
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 - 130, y + height / 2, { steps: 8 });
    await this.page.mouse.up();
  }

  getSampleTitle(key: TitleKey): string {
    return TITLES[key][this.language];
  }

  /** Opens a document of the sample household through the search. */
  async openSample(key: TitleKey) {
    await this.pressControl(this.t('search.all'));
    await this.page.getByRole('searchbox').fill(this.getSampleTitle(key));
    await this.pressControl(this.getSampleTitle(key));
  }
}
