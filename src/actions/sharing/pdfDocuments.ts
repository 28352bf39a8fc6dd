import { escape } from 'es-toolkit/string/escape';

import type { ActionContext } from '../ActionContext';
import { createNamedFileUri } from './namedFiles';

const STYLE = `
  @page { size: A4; margin: 0 }
  body { margin: 0; padding: 22mm 20mm 0 26mm; font: 11pt/1.45 Helvetica, Arial, sans-serif; color: #000; background: #fff }
  p { margin: 0 0 8mm; white-space: pre-wrap; overflow-wrap: anywhere }`;

/** Escapes `text` and keeps its line breaks. `style` is CSS from the app, never from the user. */
export function renderParagraph(text: string, style = ''): string {
  return `<p style="${style}">${escape(text)}</p>`;
}

/** Prints `bodyHtml` to a temporary A4 PDF that is named after `title`, and returns its URI. */
export async function createPdfDocument(
  context: ActionContext,
  title: string,
  bodyHtml: string,
): Promise<string> {
  const { printer, fileSystem } = context.services;
  const head = `<meta charset="utf-8"><title>${escape(title)}</title><style>${STYLE}</style>`;
  const printedUri = await printer.createPdf(
    `<!DOCTYPE html><html><head>${head}</head><body>${bodyHtml}</body></html>`,
  );
  const uri = await createNamedFileUri(context, title, 'pdf');
  await fileSystem.moveFile(printedUri, uri);
  return uri;
}
