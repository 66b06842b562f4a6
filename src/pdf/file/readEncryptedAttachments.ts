import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFRawStream,
  PDFString,
} from 'pdf-lib';
import type { PDFObject } from 'pdf-lib';
import { SECURITY_REVISION } from '../security/securityHandler';
import type { PasswordSlot } from '../security/securityHandler';
import { splitIntoChunks } from '../splitIntoChunks';
import { PdfFileReader } from './PdfFileReader';

const MAX_ATTACHMENT_COUNT = 8;

interface EncryptedAttachment {
  encryptedName: Uint8Array;
  encryptedContents: Uint8Array;
  isCompressed: boolean;
}

export interface EncryptedAttachments {
  userSlot: PasswordSlot;
  attachments: EncryptedAttachment[];
}

/** Follows `keys` through nested dictionaries. Returns undefined if one is absent. */
function resolvePath(
  reader: PdfFileReader,
  root: PDFObject | undefined,
  keys: string[],
): PDFObject | undefined {
  return keys.reduce(
    (object, key) =>
      object instanceof PDFDict
        ? reader.resolveObject(object.get(PDFName.of(key)))
        : undefined,
    reader.resolveObject(root),
  );
}

function getStringBytes(object: PDFObject | undefined): Uint8Array {
  if (object instanceof PDFString || object instanceof PDFHexString) {
    return object.asBytes();
  }
  throw new Error('object must be a PDF string');
}

function readAttachment(
  reader: PdfFileReader,
  [name, fileSpecification]: PDFObject[],
): EncryptedAttachment {
  const stream = resolvePath(reader, fileSpecification, ['EF', 'F']);
  if (!(stream instanceof PDFRawStream)) {
    throw new Error('fileSpecification must refer to an embedded file stream');
  }
  return {
    encryptedName: getStringBytes(name),
    encryptedContents: stream.contents,
    isCompressed: stream.dict.has(PDFName.of('Filter')),
  };
}

/**
 * Reads the parts of an export that need no password. Returns null for a PDF
 * without revision 6 encryption or attachments, and throws for a malformed one.
 */
export function readEncryptedAttachments(
  bytes: Uint8Array,
): EncryptedAttachments | null {
  const reader = new PdfFileReader(bytes);
  const trailer = reader.readTrailer();
  if (!trailer) {
    return null;
  }

  const encryption = resolvePath(reader, trailer, ['Encrypt']);
  const revision = resolvePath(reader, encryption, ['R']);
  if (
    !(revision instanceof PDFNumber) ||
    revision.asNumber() !== SECURITY_REVISION
  ) {
    return null;
  }

  const entries = resolvePath(reader, trailer, [
    'Root',
    'Names',
    'EmbeddedFiles',
    'Names',
  ]);
  if (!(entries instanceof PDFArray)) {
    return null;
  }

  return {
    userSlot: {
      verifier: getStringBytes(resolvePath(reader, encryption, ['U'])),
      wrappedKey: getStringBytes(resolvePath(reader, encryption, ['UE'])),
    },
    // A name tree lists each name followed by its value.
    attachments: splitIntoChunks(entries.asArray(), 2)
      .slice(0, MAX_ATTACHMENT_COUNT)
      .map((entry) => readAttachment(reader, entry)),
  };
}
