import { addMonths, getMonthStart, type IsoDate } from '../../src/domain/dates';
import { SEEFIT } from './companies';
import {
  createLetterhead,
  createParagraph,
  createSection,
  createTable,
  formatDate,
  type SamplePage,
} from './pageElements';

/**
 * Starts on the first of the month after `signingDate`. It runs for 12 months and renews by 12,
 * with 3 months' notice.
 */
export function createGymContract(signingDate: IsoDate): SamplePage[] {
  const startDate = addMonths(getMonthStart(signingDate), 1);
  const termsPage = [
    ...createLetterhead(SEEFIT, 'Mitgliedschaftsvertrag'),
    ...createParagraph(65, [`Zürich, ${formatDate(signingDate)}`]),
    ...createTable(76, [
      ['Vertragsnummer', 'SF-20931'],
      ['Abonnement', 'Fitness und Sauna'],
      ['Vertragsbeginn', formatDate(startDate)],
      ['Mindestlaufzeit', '12 Monate'],
      ['Jahresbeitrag', 'CHF 890.00'],
    ]),
    ...createSection(144, '1. Leistungen', [
      'Das Mitglied trainiert während der Öffnungszeiten an allen Standorten der Seefit AG.',
      'Gruppenkurse, Sauna und eine jährliche Trainingsberatung sind inbegriffen.',
    ]),
    ...createSection(172, '2. Verlängerung', [
      'Ohne Kündigung verlängert sich der Vertrag jeweils um 12 Monate.',
      'Eine Änderung des Beitrags teilen wir rechtzeitig schriftlich mit.',
    ]),
    ...createSection(200, '3. Kündigung', [
      'Die Kündigungsfrist beträgt 3 Monate auf das Ende der Laufzeit.',
      'Massgebend ist der Tag, an dem Ihr Schreiben bei uns eintrifft.',
    ]),
  ];
  const rulesPage = [
    ...createLetterhead(SEEFIT, 'Hausordnung'),
    ...createSection(70, 'Zutritt', [
      'Der Badge ist persönlich. Melden Sie einen Verlust bitte gleich am Empfang.',
    ]),
    ...createSection(92, 'Training', [
      'Tragen Sie saubere Hallenschuhe und legen Sie ein Tuch auf die Geräte.',
      'Räumen Sie Hanteln und Matten nach dem Gebrauch zurück.',
    ]),
    ...createSection(120, 'Öffnungszeiten', []),
    ...createTable(126, [
      ['Montag bis Freitag', '6 bis 22 Uhr'],
      ['Wochenende und Feiertage', '8 bis 18 Uhr'],
    ]),
  ];
  return [termsPage, rulesPage];
}
