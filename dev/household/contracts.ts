import { addDays, addMonths, getMonthStart, getYear, type IsoDate } from '../../src/domain/dates';
import type { ContractInput } from '../../src/domain/documentInput';
import { GIPFELNET, HEALTH_INSURER, SEEFIT } from '../samples/companies';
import { createGymContract } from '../samples/gymContract';
import type { EntryFields, HouseholdEntry } from './HouseholdEntry';

const YEARLY_TERMS: Omit<EntryFields<ContractInput>, 'startDate'> = {
  type: 'contract',
  minTermMonths: 12,
  printedLastDay: null,
  renewalMonths: 12,
  endMonths: [],
  noticeValue: 3,
  noticeUnit: 'months',
  isHealthInsuranceCH: false,
};

export function listContracts(today: IsoDate): HouseholdEntry[] {
  const monthStart = getMonthStart(today);
  // Notice must arrive by the end of this month.
  const gymStartDate = addMonths(monthStart, -32);
  // Notice had to arrive by the end of last month, so History shows a missed deadline.
  const newspaperStartDate = addMonths(monthStart, -11);
  return [
    {
      titleKey: 'gym',
      issuer: SEEFIT.name,
      addedDate: addDays(today, -240),
      fields: { ...YEARLY_TERMS, startDate: gymStartDate },
      pages: createGymContract(addDays(gymStartDate, -9)),
    },
    {
      titleKey: 'lease',
      issuer: 'Limmat Wohnen AG',
      addedDate: addMonths(monthStart, -11),
      fields: {
        ...YEARLY_TERMS,
        startDate: addMonths(monthStart, -20),
        minTermMonths: 24,
        renewalMonths: 1,
        endMonths: [3, 6, 9],
      },
    },
    {
      titleKey: 'healthInsurance',
      issuer: HEALTH_INSURER.name,
      // The latest 1 December, so that no deadline has passed since.
      addedDate: `${getYear(addMonths(today, 1)) - 1}-12-01`,
      fields: {
        ...YEARLY_TERMS,
        startDate: `${getYear(today) - 3}-01-01`,
        noticeValue: 1,
        isHealthInsuranceCH: true,
      },
    },
    {
      titleKey: 'mobilePlan',
      issuer: GIPFELNET.name,
      addedDate: addDays(today, -200),
      doneDates: [addDays(today, -26)],
      fields: {
        ...YEARLY_TERMS,
        startDate: addMonths(monthStart, -21),
        minTermMonths: 24,
        renewalMonths: 1,
        noticeValue: 2,
      },
    },
    {
      titleKey: 'newspaper',
      issuer: 'Lindenwiler Bote',
      addedDate: newspaperStartDate,
      fields: { ...YEARLY_TERMS, startDate: newspaperStartDate, noticeValue: 1 },
    },
  ];
}
