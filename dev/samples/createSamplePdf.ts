import type { IsoDate } from '../../src/domain/dates';
import { createElectricityBill } from './electricityBill';
import { createGymContract } from './gymContract';
import { createLetter } from './letter';
import type { SamplePage } from './pageElements';
import type { SampleName } from './sampleNames';
import { createShopReceipt } from './shopReceipt';
import { createTaxBill } from './taxBill';
import { type SamplePdf, writePdf } from './writePdf';

const PAGE_FACTORIES: Record<SampleName, (today: IsoDate) => SamplePage[]> = {
  electricity: createElectricityBill,
  receipt: createShopReceipt,
  contract: createGymContract,
  tax: createTaxBill,
  letter: createLetter,
};

/** Runs in Node and in the browser. */
export function createSamplePdf(name: SampleName, today: IsoDate): Promise<SamplePdf> {
  return writePdf(PAGE_FACTORIES[name](today));
}
