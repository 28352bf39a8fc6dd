import { mapValues } from 'es-toolkit/object/mapValues';

import type { TestServices } from '../fakes/createTestServices';

/** `failure` rejects one operation. After a `termination`, no operation settles any more. */
type FaultKind = 'failure' | 'termination';

export interface Fault {
  kind: FaultKind;
  /** Counts file and database operations from 0. */
  operationIndex: number;
}

export interface RunResult {
  outcome: 'resolved' | 'rejected' | 'terminated';
  operationCount: number;
}

/** An interrupted copy leaves the first half of its destination. */
function writePartialCopy(services: TestServices, methodName: string, parameters: string[]) {
  if (methodName !== 'copyFile' && methodName !== 'copyIntoDirectory') return;
  const [sourceUri, destinationUri, fileName] = parameters as [string, string, string];
  const bytes = services.fileSystem.readBytes(sourceUri);
  const partialBytes = bytes.slice(0, bytes.length / 2);
  if (methodName === 'copyFile') services.fileSystem.writeBytes(destinationUri, partialBytes);
  else services.backupDirectory.getFiles(destinationUri).set(fileName, partialBytes);
}

/** Wraps the storage services of a phone. They work normally outside `runWithFault`. */
export function createFaultInjector(services: TestServices) {
  const termination = Promise.withResolvers<'terminated'>();
  let activeFault: Fault | null = null;
  let operationCount = 0;
  let isTerminated = false;

  function interceptCall(methodName: string, parameters: string[], call: () => unknown) {
    if (operationCount++ === activeFault?.operationIndex) {
      writePartialCopy(services, methodName, parameters);
      if (activeFault.kind === 'failure') {
        return Promise.reject(new Error(`Injected failure of ${methodName}`));
      }
      isTerminated = true;
      termination.resolve('terminated');
    }
    return isTerminated ? new Promise(() => {}) : call();
  }

  function wrapService<Service extends object>(service: Service): Service {
    return mapValues(service, (member, name) =>
      typeof member === 'function'
        ? (...parameters: string[]) =>
            interceptCall(String(name), parameters, () => member(...parameters))
        : member,
    ) as Service;
  }

  return {
    services: {
      ...services,
      backupDirectory: wrapService(services.backupDirectory),
      fileSystem: wrapService(services.fileSystem),
      zipArchiver: wrapService(services.zipArchiver),
      database: {
        openConnection: async () => wrapService(await services.database.openConnection()),
      },
    },

    async runWithFault(fault: Fault | null, action: () => Promise<unknown>): Promise<RunResult> {
      activeFault = fault;
      operationCount = 0;
      const settlement = action().then(
        () => 'resolved' as const,
        () => 'rejected' as const,
      );
      const outcome = await Promise.race([settlement, termination.promise]);
      activeFault = null;
      return { outcome, operationCount };
    },
  };
}
