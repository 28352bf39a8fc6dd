import { noop } from 'es-toolkit/function/noop';

import type { Services } from '../../src/services/Services';
import type { SqlDriver } from '../../src/services/storage';
import type { Scenario } from '../scenario';

function throwFailure(): never {
  throw new Error('The failure parameter is set');
}

function waitForever(): Promise<never> {
  return new Promise(noop);
}

/** Replaces the paged list queries, which are the statements that sort by a title. */
function replaceListQueries(driver: SqlDriver, replacement: () => Promise<never>): SqlDriver {
  return {
    async openConnection() {
      const connection = await driver.openConnection();
      return {
        ...connection,
        executeStatement: async (sql, parameters) =>
          /order by.*searchTitle/s.test(sql)
            ? replacement()
            : connection.executeStatement(sql, parameters),
      };
    },
  };
}

/** Breaks one service, so that an error or loading state can be looked at. */
export function injectFailure(services: Services, failure: Scenario['failure']): Services {
  const { database, camera, backupDirectory, zipArchiver } = services;
  const replacements = {
    startup: { database: { openConnection: throwFailure } },
    lists: { database: replaceListQueries(database, throwFailure) },
    loading: { database: replaceListQueries(database, waitForever) },
    render: { camera: { ...camera, CameraView: throwFailure } },
    backup: { backupDirectory: { ...backupDirectory, copyIntoDirectory: throwFailure } },
    zipping: { zipArchiver: { ...zipArchiver, createArchive: waitForever } },
  };
  return { ...services, ...(failure && replacements[failure]) };
}
