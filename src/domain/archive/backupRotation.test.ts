import { planBackupRotation } from './backupRotation';

const fileNames = [9, 10, 11].map((number) => `due-dates-2027-01-09-ab12-${number}.zip`);

test('the new file has the next sequence number', () => {
  expect(planBackupRotation(fileNames, 'ab12', '2027-01-16').fileName).toBe(
    'due-dates-2027-01-16-ab12-12.zip',
  );
});

test('sequence numbers are compared as numbers', () => {
  expect(planBackupRotation(fileNames, 'ab12', '2027-01-16').obsoleteFileNames).toEqual([
    'due-dates-2027-01-09-ab12-9.zip',
  ]);
});

test('a copy that the user renamed is never obsolete', () => {
  const copies = fileNames.map((fileName) => fileName.replace('.zip', ' copy.zip'));
  expect(planBackupRotation(copies, 'ab12', '2027-01-16').obsoleteFileNames).toEqual([]);
});
