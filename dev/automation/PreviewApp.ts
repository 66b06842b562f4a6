import { readFile } from 'node:fs/promises';
import type { Locator, Page } from 'playwright-core';
import { TEST_PDF_PASSWORD, TEST_PIN } from '../credentials';

/** Operates the preview as a user would, by role and label. */
export class PreviewApp {
  readonly requestUrls: string[] = [];
  /** Uncaught exceptions and console errors. */
  readonly errors: string[] = [];

  constructor(readonly page: Page) {
    page.on('request', (request) => this.requestUrls.push(request.url()));
    page.on('websocket', (socket) => this.requestUrls.push(socket.url()));
    page.on('pageerror', (error) => this.errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        this.errors.push(message.text());
      }
    });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.locator('main').getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page
      .locator('main')
      .getByText(text)
      .filter({ visible: true })
      .first()
      .waitFor();
  }

  async pressButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.getButton(name).first().click();
    }
  }

  async pressControl(
    role: 'radio' | 'switch' | 'checkbox',
    name: string,
  ): Promise<void> {
    await this.page.getByRole(role, { name }).first().click();
  }

  /** Works at phone width too, where the panel is hidden. */
  async pressPanelButton(name: string): Promise<void> {
    await this.page
      .locator('aside button', { hasText: name })
      .dispatchEvent('click');
  }

  async submitPin(submitLabel: string, pin = TEST_PIN): Promise<void> {
    await this.pressButtons(...Array.from(pin), submitLabel);
  }

  /** Goes from the welcome screen to the biometric offer. */
  async choosePin(startLabel = 'Create vault'): Promise<void> {
    await this.pressButtons(startLabel);
    await this.submitPin('Continue');
    await this.submitPin('Continue');
  }

  async createVault(): Promise<void> {
    await this.choosePin();
    await this.pressButtons('Not now');
  }

  async unlockDemoVault(): Promise<void> {
    const reload = this.page.waitForEvent('load');
    await this.pressPanelButton('Load demo vault');
    await reload;
    await this.submitPin('Unlock');
    await this.waitForText('Needs new codes');
  }

  /** Ends on the service's detail screen. */
  async addService(name: string, codes: string): Promise<void> {
    await this.pressButtons('Add service');
    await this.getField('Service name').fill(name);
    await this.getField('Backup codes').fill(codes);
    await this.pressButtons('Save');
    await this.getButton('More actions').waitFor();
  }

  async pickFile(buttonName: string, buffer: Buffer): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButtons(buttonName);
    await (
      await chooser
    ).setFiles({ name: 'file', mimeType: 'application/octet-stream', buffer });
  }

  async fillExportPasswords(
    repeatedPassword = TEST_PDF_PASSWORD,
  ): Promise<void> {
    await this.getField('PDF password').fill(TEST_PDF_PASSWORD);
    await this.getField('Repeat password').fill(repeatedPassword);
  }

  async downloadPdf(buttonName: string): Promise<Buffer> {
    const download = this.page.waitForEvent('download');
    await this.pressButtons(buttonName);
    return readFile(await (await download).path());
  }

  readClipboard(): Promise<string> {
    return this.page.evaluate(() => window.fakePlatform.clipboard.getText());
  }

  readNotifications(): Promise<string[]> {
    return this.page.evaluate(() => window.fakePlatform.notifier.messages);
  }
}
