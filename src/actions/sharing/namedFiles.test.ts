import { createFileName } from './namedFiles';

test.each([
  ['Kündigung: Fitness 2027/28', 'Kündigung Fitness 2027 28.pdf'],
  ['Ku\u0308ndigung', 'Kündigung.pdf'],
  ['../../notes\0.txt', 'notes txt.pdf'],
  ['🏠 ?', 'document.pdf'],
  ['a'.repeat(80), `${'a'.repeat(60)}.pdf`],
])('the file name for %j is %j', (title, expectedName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedName);
});
