import type { TextRecognizer } from '../../src/services/capture';
import { layOutLines, readFakeImage } from './fakeFiles';
import type { FakeFileSystem } from './fileSystem';

interface FakeTextRecognizer extends TextRecognizer {
  recognizedUris: string[];
}

export function createFakeTextRecognizer(fileSystem: FakeFileSystem): FakeTextRecognizer {
  const recognizedUris: string[] = [];
  return {
    async recognizeText(uri) {
      const { lines } = readFakeImage(fileSystem, uri);
      recognizedUris.push(uri);
      const blocks = layOutLines(lines);
      return { text: blocks.map((block) => block.text).join('\n'), blocks };
    },

    recognizedUris,
  };
}
