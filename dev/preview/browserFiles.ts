import type { FileKind } from '../../src/platform/FilePicker';
import type { EncryptedPdf } from '../../src/platform/PdfExporter';

const ACCEPTED_TYPES: Record<FileKind, string> = {
  text: 'text/*',
  pdf: 'application/pdf',
};

export async function chooseFile(kind: FileKind): Promise<Uint8Array | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_TYPES[kind];
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file ? new Uint8Array(await file.arrayBuffer()) : null;
}

export function downloadPdf({ bytes, fileName }: EncryptedPdf): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([bytes.slice()], { type: 'application/pdf' }),
  );
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
