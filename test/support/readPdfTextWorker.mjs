// Child process of readPdfText.ts, because pdfjs-dist is an ES module that Jest
// cannot load. Reads { base64, password } from stdin and writes JSON to stdout.
import { json } from 'node:stream/consumers';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function readPageText(page) {
  const { items } = await page.getTextContent({ disableNormalization: true });
  return items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join('');
}

async function readContents({ base64, password }) {
  const document = await getDocument({
    data: new Uint8Array(Buffer.from(base64, 'base64')),
    password,
    cMapUrl: 'node_modules/pdfjs-dist/cmaps/',
    standardFontDataUrl: 'node_modules/pdfjs-dist/standard_fonts/',
    stopAtErrors: true,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;

  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    pages.push(await readPageText(await document.getPage(pageNumber)));
  }
  const attachments = Object.values((await document.getAttachments()) ?? {});
  return {
    pages,
    attachments: Object.fromEntries(
      attachments.map(({ filename, content }) => [
        filename,
        Buffer.from(content).toString(),
      ]),
    ),
  };
}

try {
  process.stdout.write(
    JSON.stringify(await readContents(await json(process.stdin))),
  );
} catch (error) {
  process.stderr.write(`${error.name}: ${error.message}`);
  process.exitCode = 1;
}
