import type { IncomingFiles } from '../../src/services/capture';
import { createEventQueue } from './eventQueue';
import { copyIntoSandbox, type FakeFile } from './fakeFiles';
import type { FakeFileSystem } from './fileSystem';

interface FakeIncomingFiles extends IncomingFiles {
  /** Before the app subscribes, these are the files that launch it. */
  sendFiles(files: FakeFile[]): void;
  sendError(error: Error): void;
}

export function createFakeIncomingFiles(fileSystem: FakeFileSystem): FakeIncomingFiles {
  const events = createEventQueue<FakeFile[] | Error>();
  return {
    subscribe: (onFiles, onError) =>
      events.subscribe((event) => {
        if (!Array.isArray(event)) return onError(event);
        onFiles(event.map((file) => copyIntoSandbox(fileSystem, file)));
      }),

    sendFiles: events.emitEvent,
    sendError: events.emitEvent,
  };
}
