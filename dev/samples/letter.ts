import { addDays, type IsoDate } from '../../src/domain/dates';
import { NEIGHBOURHOOD_ASSOCIATION } from './companies';
import {
  createLetterhead,
  createParagraph,
  createSection,
  formatDate,
  LEFT_MARGIN,
  type SamplePage,
} from './pageElements';

/** An invitation whose QR code is a web address, not a QR-bill. */
export function createLetter(docDate: IsoDate): SamplePage[] {
  return [
    [
      ...createLetterhead(NEIGHBOURHOOD_ASSOCIATION, 'Einladung zum Quartierfest'),
      ...createParagraph(65, [`Lindenwil, ${formatDate(docDate)}`]),
      ...createParagraph(84, ['Liebe Nachbarinnen und Nachbarn']),
      ...createParagraph(96, [
        `Am ${formatDate(addDays(docDate, 42))} feiern wir ab 16 Uhr in der alten Turnhalle unser Quartierfest.`,
        'Es gibt Risotto, Musik und eine Bastelecke für die Kinder.',
        'Wer mag, bringt etwas für das Dessertbuffet mit.',
      ]),
      ...createSection(126, 'Anmeldung', [
        'Scannen Sie den Code und sagen Sie uns, wie viele Personen kommen.',
      ]),
      {
        kind: 'qrCode',
        x: LEFT_MARGIN,
        y: 143,
        size: 38,
        payload: 'https://lindenwil.example/fest',
      },
      ...createParagraph(200, ['Herzliche Grüsse', 'Der Vorstand']),
    ],
  ];
}
