import { createInput, createPage } from '../__fixtures__/pages';
import { parseText } from './parseText';

function readConcepts(text) {
  return parseText(createInput(createPage(text))).terms.map(({ concept }) => concept);
}

test.each([
  ['in upper case without accents', 'ECHEANCE', 'dueDate'],
  ['with a written-out umlaut', 'Kuendigungsfrist', 'notice'],
  ['with a misread letter', 'Zahibar bis', 'dueDate'],
  ['with other linking words', 'Date de la facture', 'invoiceDate'],
  ['at the end of a compound', 'Wasserrechnung', 'billName'],
  ['at the start of a word', 'résiliable', 'termination'],
])('finds a phrase %s', (_, text, concept) => {
  expect(readConcepts(text)).toContain(concept);
});

test('finds no phrase across two cells', () => {
  expect(readConcepts('Invoice     Date')).not.toContain('invoiceDate');
});
