import { createTestServices } from './createTestServices';
import { copyIntoSandbox, createFakePdf } from './fakeFiles';

test('closing a connection rolls back only its open transaction', async () => {
  const { database } = createTestServices();
  const connection = await database.openConnection();
  await connection.executeStatement('CREATE TABLE numbers AS SELECT 1 AS value', []);
  await connection.executeStatement('BEGIN', []);
  await connection.executeStatement('INSERT INTO numbers VALUES (?)', [2]);

  await connection.close();

  expect(database.runSql('SELECT value FROM numbers')).toStrictEqual([[1]]);
});

test('the file system rejects a URI that is not percent-encoded', async () => {
  const { fileSystem } = createTestServices();

  const result = fileSystem.writeText(`${fileSystem.cacheDirectoryUri}/a b.txt`, '');

  await expect(result).rejects.toThrow('percent-encoded');
});

test('a QR code follows its page through rendering and conversion', async () => {
  const { fileSystem, pdfRenderer, imageProcessor, qrDecoder } = createTestServices();
  const pdf = copyIntoSandbox(fileSystem, createFakePdf([{}, { qrPayloads: ['Zürich'] }]));

  const page = await pdfRenderer.renderPage(pdf.uri, 1, 2000);
  const image = await imageProcessor.convertToJpeg(page.uri, { maxEdge: 1000, quality: 0.8 });

  expect(await qrDecoder.decodeQrCodes(image.uri)).toEqual(['Zürich']);
});

test('a file survives a zip round trip', async () => {
  const { fileSystem, zipArchiver } = createTestServices();
  const { documentDirectoryUri, cacheDirectoryUri } = fileSystem;
  await fileSystem.writeText(`${documentDirectoryUri}/a%20b.txt`, 'Zürich');

  await zipArchiver.createArchive(documentDirectoryUri, `${cacheDirectoryUri}/archive.zip`);
  await zipArchiver.extractArchive(`${cacheDirectoryUri}/archive.zip`, cacheDirectoryUri);

  expect(await fileSystem.readText(`${cacheDirectoryUri}/a%20b.txt`)).toBe('Zürich');
});
