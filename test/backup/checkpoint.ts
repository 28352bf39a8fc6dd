import type { TestServices } from '../fakes/createTestServices';

/**
 * Returns the function that resets the database, the sandbox and the backup directory to their
 * present contents. That is much faster than building the same phone again through actions.
 */
export function createCheckpoint({ database, fileSystem, backupDirectory }: TestServices) {
  const tables = database
    .runSql("SELECT name FROM sqlite_master WHERE type = 'table'")
    .map(([name]) => ({ name, rows: database.runSql(`SELECT * FROM ${name}`) }));
  const files = fileSystem.listAllFiles().map((uri) => ({ uri, bytes: fileSystem.readBytes(uri) }));
  const backups = [...backupDirectory.getFiles()];

  return async function restoreCheckpoint() {
    // A new connection rolls back an open transaction, and has foreign keys off.
    await database.openConnection();
    for (const { name, rows } of tables) {
      database.runSql(`DELETE FROM ${name}`);
      for (const row of rows) {
        database.runSql(`INSERT INTO ${name} VALUES (${row.map(() => '?').join()})`, row);
      }
    }
    database.runSql('PRAGMA foreign_keys = ON');

    for (const uri of fileSystem.listAllFiles()) await fileSystem.deletePath(uri);
    for (const { uri, bytes } of files) fileSystem.writeBytes(uri, bytes);

    backupDirectory.getFiles().clear();
    for (const [fileName, bytes] of backups) backupDirectory.getFiles().set(fileName, bytes);
  };
}
