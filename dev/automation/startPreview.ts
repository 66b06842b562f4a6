import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import type { BrowserContextOptions } from 'playwright-core';
import { PreviewApp } from './PreviewApp';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const FIRST_LOAD_TIMEOUT_MS = 180_000;

export interface Preview {
  url: string;
  /** Opens the app on a new device, with its own storage. */
  openApp(options?: BrowserContextOptions): Promise<PreviewApp>;
  stop(): Promise<void>;
}

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name)),
    ).find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Serves the preview on a free loopback port, and starts headless Chromium. */
export async function startPreview(): Promise<Preview> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    logLevel: 'warn',
    server: { port: 0, hmr: false, watch: null },
  });
  await server.listen();
  const url = server.resolvedUrls?.local[0];
  if (url === undefined) {
    throw new Error('The preview server has no local URL');
  }

  return {
    url,
    async openApp(options) {
      const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        ...options,
      });
      const app = new PreviewApp(page);
      // The first load waits for Vite to bundle the dependencies.
      await page.goto(url, { timeout: FIRST_LOAD_TIMEOUT_MS });
      await app
        .getButton('Create vault')
        .waitFor({ timeout: FIRST_LOAD_TIMEOUT_MS });
      return app;
    },
    async stop() {
      await browser.close();
      await server.close();
    },
  };
}
