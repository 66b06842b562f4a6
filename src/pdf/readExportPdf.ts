import { toHex } from '@exodus/bytes/hex.js';
import { PDFHexString } from 'pdf-lib';
import type { VaultExport } from '../lib/vaultExport';
import type { CryptoProvider } from '../platform/CryptoProvider';
import {
  ATTACHMENT_FILE_NAME,
  decodeAttachment,
  MAX_ATTACHMENT_BYTES,
} from './attachment';
import { inflateBytes } from './file/compression';
import { hasPdfHeader } from './file/PdfFileReader';
import { readEncryptedAttachments } from './file/readEncryptedAttachments';
import type { EncryptedAttachments } from './file/readEncryptedAttachments';
import { yieldToUi } from './progress';
import { decryptData, unwrapFileKey } from './security/securityHandler';

export type PdfReadFailure =
  'wrongPassword' | 'notPdf' | 'notExport' | 'damaged' | 'newerFormat';

type PdfReadResult =
  { status: 'success'; vaultExport: VaultExport } | { status: PdfReadFailure };

type ParsedFile =
  | ({ status: 'encrypted' } & EncryptedAttachments)
  | { status: 'notPdf' | 'notExport' | 'damaged' };

function parseFile(bytes: Uint8Array): ParsedFile {
  if (!hasPdfHeader(bytes)) {
    return { status: 'notPdf' };
  }
  try {
    const contents = readEncryptedAttachments(bytes);
    return contents
      ? { status: 'encrypted', ...contents }
      : { status: 'notExport' };
  } catch {
    return { status: 'damaged' };
  }
}

/** Throws if the attachment cannot be decrypted, inflated or validated. */
async function decryptExport(
  { userSlot, attachments }: EncryptedAttachments,
  password: string,
  crypto: CryptoProvider,
): Promise<PdfReadResult> {
  const fileKey = unwrapFileKey(crypto, userSlot, password);
  if (!fileKey) {
    return { status: 'wrongPassword' };
  }

  const attachment = attachments.find(({ encryptedName }) => {
    const name = PDFHexString.of(
      toHex(decryptData(crypto, fileKey, encryptedName)),
    );
    return name.decodeText() === ATTACHMENT_FILE_NAME;
  });
  if (!attachment) {
    return { status: 'notExport' };
  }

  const contents = decryptData(crypto, fileKey, attachment.encryptedContents);
  return decodeAttachment(
    attachment.isCompressed
      ? await inflateBytes(contents, MAX_ATTACHMENT_BYTES)
      : contents,
  );
}

/** Classifies a file without its password. Only an `encrypted` file can be an export. */
export async function inspectExportPdf(
  bytes: Uint8Array,
): Promise<ParsedFile['status']> {
  await yieldToUi();
  return parseFile(bytes).status;
}

export async function readExportPdf(
  bytes: Uint8Array,
  password: string,
  crypto: CryptoProvider,
): Promise<PdfReadResult> {
  await yieldToUi();
  const file = parseFile(bytes);
  if (file.status !== 'encrypted') {
    return file;
  }
  try {
    return await decryptExport(file, password, crypto);
  } catch {
    return { status: 'damaged' };
  }
}
