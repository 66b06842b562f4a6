import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

interface PdfContents {
  pages: string[];
  /** UTF-8 text by file name. */
  attachments: Record<string, string>;
}

/**
 * Opens a PDF with pdf.js. Rejects with "No password given" or "Incorrect
 * Password" if `password` is missing or wrong.
 */
export async function readPdfContents(
  bytes: Uint8Array,
  password?: string,
): Promise<PdfContents> {
  const execution = promisify(execFile)(
    process.execPath,
    [join(__dirname, 'readPdfTextWorker.mjs')],
    {
      maxBuffer: Infinity,
    },
  );
  execution.child.stdin?.end(
    JSON.stringify({ base64: Buffer.from(bytes).toString('base64'), password }),
  );
  return JSON.parse((await execution).stdout);
}

/** Returns the text of all pages. Rejects like `readPdfContents`. */
export async function readPdfText(
  bytes: Uint8Array,
  password?: string,
): Promise<string> {
  const { pages } = await readPdfContents(bytes, password);
  return pages.join('\n');
}
