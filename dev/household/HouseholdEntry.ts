import type { IsoDate } from '../../src/domain/dates';
import type { DocumentInput } from '../../src/domain/documentInput';
import type { SamplePage } from '../samples/pageElements';
import type { TitleKey } from './titles';

/** The fields of `Input` that do not follow from the language, the settings or the entry. */
export type EntryFields<Input = DocumentInput> = Input extends DocumentInput
  ? Omit<Input, 'title' | 'issuer' | 'docDate' | 'notes' | 'reminderOffsets'>
  : never;

export interface HouseholdEntry {
  titleKey: TitleKey;
  issuer: string | null;
  /** The day on which the user saved the document. */
  addedDate: IsoDate;
  /** When the user cancelled the contract, or paid the bill and then each of its later periods. */
  doneDates?: IsoDate[];
  fields: EntryFields;
  pages?: SamplePage[];
}
