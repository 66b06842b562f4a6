import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { AppState, Platform } from 'react-native';
import Share from 'react-native-share';
import type { EncryptedPdf, PdfExporter } from '../PdfExporter';
import { hasErrorCode } from './hasErrorCode';
import { removeDirectory } from './removeDirectory';

const MIME_TYPE = 'application/pdf';
const EXPORTS_PATH = `${CachesDirectoryPath}/exports`;
const ANDROID_DELETION_DELAY_MS = 5 * 60 * 1000;

/** Resolves the `file://` URL of the written file. */
async function writePdf(
  directoryPath: string,
  { fileName, bytes }: EncryptedPdf,
): Promise<string> {
  const path = `${directoryPath}/${fileName}`;
  await mkdir(directoryPath);
  await writeFile(path, toBase64(bytes), 'base64');
  return `file://${encodeURI(path)}`;
}

async function openSaveDialog(url: string, fileName: string): Promise<void> {
  const [result] = await saveDocuments({
    sourceUris: [url],
    mimeType: MIME_TYPE,
    fileName,
    copy: true,
  });
  if (result.error) {
    throw new Error(`saveDocuments failed: ${result.error}`);
  }
}

async function openShareSheet(url: string): Promise<void> {
  await Share.open({ url, type: MIME_TYPE, failOnCancel: false });
}

/** Share.open can stay pending on Android, so a return to the app also resolves. */
function openAndroidShareSheet(url: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        subscription.remove();
        resolve();
      }
    });
    void openShareSheet(url)
      .then(resolve, reject)
      .finally(() => subscription.remove());
  });
}

export function createNativePdfExporter(): PdfExporter {
  let exportCount = 0;

  // One directory per export keeps a delayed deletion from removing a later file.
  function allocateDirectoryPath(): string {
    exportCount += 1;
    return `${EXPORTS_PATH}/${exportCount}`;
  }

  return {
    async savePdf(pdf) {
      const directoryPath = allocateDirectoryPath();
      try {
        await openSaveDialog(await writePdf(directoryPath, pdf), pdf.fileName);
        return 'saved';
      } catch (error) {
        if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
          return 'cancelled';
        }
        throw error;
      } finally {
        await removeDirectory(directoryPath);
      }
    },

    async sharePdf(pdf) {
      const directoryPath = allocateDirectoryPath();
      const isAndroid = Platform.OS === 'android';
      try {
        const url = await writePdf(directoryPath, pdf);
        await (isAndroid ? openAndroidShareSheet(url) : openShareSheet(url));
      } catch (error) {
        await removeDirectory(directoryPath);
        throw error;
      }
      if (isAndroid) {
        // The sheet closes before the receiving app has read the file.
        setTimeout(
          () => void removeDirectory(directoryPath),
          ANDROID_DELETION_DELAY_MS,
        );
      } else {
        await removeDirectory(directoryPath);
      }
    },

    removeTemporaryFiles: () => removeDirectory(EXPORTS_PATH),
  };
}
