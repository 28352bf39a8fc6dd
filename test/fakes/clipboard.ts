import type { Clipboard } from '../../src/services/system';

export function createFakeClipboard(): Clipboard & { copiedTexts: string[] } {
  const copiedTexts: string[] = [];
  return { copyText: async (text) => void copiedTexts.push(text), copiedTexts };
}
