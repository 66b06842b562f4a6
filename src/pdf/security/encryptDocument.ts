import { toHex } from '@exodus/bytes/hex.js';
import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFRawStream,
  PDFStream,
  PDFString,
} from 'pdf-lib';
import type { PDFContext, PDFObject } from 'pdf-lib';
import type { CryptoProvider } from '../../platform/CryptoProvider';
import type { ProgressReporter } from '../progress';
import {
  ALL_PERMISSIONS,
  createPasswordSlots,
  encryptData,
  encryptPermissions,
  FILE_KEY_BYTES,
  SECURITY_REVISION,
} from './securityHandler';

const OBJECTS_PER_YIELD = 100;
const FILE_ID_BYTES = 16;

function createHexString(bytes: Uint8Array): PDFHexString {
  return PDFHexString.of(toHex(bytes));
}

/** Returns the replacement for `object`. Dictionaries and arrays are modified in place. */
function encryptObject(
  object: PDFObject,
  encrypt: (plaintext: Uint8Array) => Uint8Array,
): PDFObject {
  if (object instanceof PDFString || object instanceof PDFHexString) {
    return createHexString(encrypt(object.asBytes()));
  }
  if (object instanceof PDFStream) {
    encryptObject(object.dict, encrypt);
    return PDFRawStream.of(object.dict, encrypt(object.getContents()));
  }
  if (object instanceof PDFDict) {
    for (const [key, value] of object.entries()) {
      object.set(key, encryptObject(value, encrypt));
    }
  }
  if (object instanceof PDFArray) {
    object.asArray().forEach((element, index) => {
      object.set(index, encryptObject(element, encrypt));
    });
  }
  return object;
}

/** Encrypts every string and stream of `context`. No object may be added afterwards. */
export async function encryptDocument(
  context: PDFContext,
  password: string,
  crypto: CryptoProvider,
  reportProgress: ProgressReporter,
): Promise<void> {
  const fileKey = crypto.getRandomBytes(FILE_KEY_BYTES);
  const { user, owner } = createPasswordSlots(crypto, fileKey, password);

  const objects = context.enumerateIndirectObjects();
  for (const [index, [ref, object]] of objects.entries()) {
    if (index % OBJECTS_PER_YIELD === 0) {
      await reportProgress(index / objects.length);
    }
    context.assign(
      ref,
      encryptObject(object, (plaintext) =>
        encryptData(crypto, fileKey, plaintext),
      ),
    );
  }

  // The standard exempts the encryption dictionary and the file ID from encryption.
  context.trailerInfo.Encrypt = context.register(
    context.obj({
      Filter: 'Standard',
      V: 5,
      R: SECURITY_REVISION,
      Length: FILE_KEY_BYTES * 8,
      CF: {
        StdCF: { CFM: 'AESV3', AuthEvent: 'DocOpen', Length: FILE_KEY_BYTES },
      },
      StmF: 'StdCF',
      StrF: 'StdCF',
      P: ALL_PERMISSIONS,
      U: createHexString(user.verifier),
      UE: createHexString(user.wrappedKey),
      O: createHexString(owner.verifier),
      OE: createHexString(owner.wrappedKey),
      Perms: createHexString(encryptPermissions(crypto, fileKey)),
    }),
  );
  const fileId = createHexString(crypto.getRandomBytes(FILE_ID_BYTES));
  context.trailerInfo.ID = context.obj([fileId, fileId]);
}
