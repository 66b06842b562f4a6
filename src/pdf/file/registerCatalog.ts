import { PDFHexString, PDFString } from 'pdf-lib';
import type { PDFContext, PDFRef } from 'pdf-lib';
import type { VaultExport } from '../../lib/vaultExport';
import { ATTACHMENT_FILE_NAME, encodeAttachment } from '../attachment';
import type { PdfLabels } from '../PdfLabels';

function registerAttachment(
  context: PDFContext,
  vaultExport: VaultExport,
): PDFRef {
  const bytes = encodeAttachment(vaultExport);
  const stream = context.stream(bytes, {
    Type: 'EmbeddedFile',
    Subtype: 'application/json',
    Params: { Size: bytes.length },
  });
  return context.register(
    context.obj({
      Type: 'Filespec',
      F: PDFString.of(ATTACHMENT_FILE_NAME),
      UF: PDFHexString.fromText(ATTACHMENT_FILE_NAME),
      EF: { F: context.register(stream) },
    }),
  );
}

/** Registers the root of the document: its page tree, attachment and metadata. */
export function registerCatalog(
  context: PDFContext,
  pageTreeRef: PDFRef,
  vaultExport: VaultExport,
  labels: PdfLabels,
): void {
  const attachmentRef = registerAttachment(context, vaultExport);
  context.trailerInfo.Root = context.register(
    context.obj({
      Type: 'Catalog',
      Pages: pageTreeRef,
      Names: {
        EmbeddedFiles: {
          Names: [PDFString.of(ATTACHMENT_FILE_NAME), attachmentRef],
        },
      },
      // pdf-lib writes a 1.7 header, in which revision 6 is Adobe extension level 8.
      Extensions: { ADBE: { BaseVersion: '1.7', ExtensionLevel: 8 } },
    }),
  );
  context.trailerInfo.Info = context.register(
    context.obj({
      Title: PDFHexString.fromText(labels.title),
      Creator: PDFHexString.fromText(labels.appName),
      CreationDate: PDFString.fromDate(new Date(vaultExport.exportedAt)),
    }),
  );
}
