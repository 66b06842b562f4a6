import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  pick,
  releaseSecureAccess,
  types,
} from '@react-native-documents/picker';
import type { FileKind, FilePicker } from '../FilePicker';
import { hasErrorCode } from './hasErrorCode';
import NativeBoundedFileReader from './specs/NativeBoundedFileReader';

async function pickUri(kind: FileKind): Promise<string | null> {
  try {
    // The default mode, 'import', copies the file into the iOS sandbox.
    const [file] = await pick({
      mode: 'open',
      type: kind === 'pdf' ? types.pdf : types.plainText,
    });
    return file.uri;
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return null;
    }
    throw error;
  }
}

export function createNativeFilePicker(): FilePicker {
  // iOS access to this file is held until the next pick, because the app can
  // lock between the pick and the read.
  let accessibleUri: string | null = null;

  return {
    async pickFile(kind) {
      const uri = await pickUri(kind);
      if (uri === null || uri === accessibleUri) {
        return uri;
      }
      if (accessibleUri !== null) {
        await releaseSecureAccess([accessibleUri]);
      }
      accessibleUri = uri;
      return uri;
    },

    // A provider need not report a size, so one extra byte detects the overflow.
    async readFile(uri, maxByteCount) {
      const bytes = fromBase64(
        await NativeBoundedFileReader.readBase64(uri, maxByteCount + 1),
      );
      return bytes.length > maxByteCount
        ? { status: 'tooLarge' }
        : { status: 'success', bytes };
    },
  };
}
