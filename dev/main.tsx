import { createRoot } from 'react-dom/client';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { App } from '../src/App';
import { createFakePlatform } from './fakes/createFakePlatform';
import type { FakePlatform } from './fakes/createFakePlatform';
import { chooseFile, downloadPdf } from './preview/browserFiles';
import { ControlPanel } from './preview/ControlPanel';
import { createBrowserCrypto } from './preview/createBrowserCrypto';
import { persistDeviceState } from './preview/deviceState';
import { browserFontLoader, registerFonts } from './preview/fonts';

declare global {
  interface Window {
    /** For the end-to-end tests and the screenshot script. */
    fakePlatform: FakePlatform;
  }
}

const [sqlJs] = await Promise.all([
  initSqlJs({ locateFile: () => sqlWasmUrl }),
  registerFonts(),
]);

const platform = createFakePlatform(
  sqlJs,
  createBrowserCrypto(),
  browserFontLoader,
);
platform.filePicker.chooseFile = chooseFile;
platform.pdfExporter.onPdf = downloadPdf;
persistDeviceState(platform);
window.fakePlatform = platform;

createRoot(document.body).render(
  <>
    <main>
      <App platform={platform} />
    </main>
    <ControlPanel platform={platform} />
  </>,
);
