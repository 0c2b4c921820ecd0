import { test as baseTest, expect } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { backend } from '../../../mobile/test/support/backend';

const BUILD_DIRECTORY = path.resolve(__dirname, '../../dist');

/** Drives the preview by accessible names, as the Jest driver does the native app. */
export class PreviewPage {
  constructor(page, url) {
    this.page = page;
    this.url = url;
  }

  getControl(label) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator(':not([aria-hidden=true] *)'))
      .filter({ visible: true })
      .last();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async pressControls(...labels) {
    for (const label of labels) {
      await this.getControl(label).click();
    }
  }

  async fillFields(textByLabel) {
    for (const [label, text] of Object.entries(textByLabel)) {
      await this.getControl(label).fill(text);
    }
  }

  goBack() {
    return this.pressControls(/(^Go|,) back$/);
  }

  /** Saves a screenshot if SCREENSHOT_DIRECTORY is set. */
  async captureScreen(name) {
    if (process.env.SCREENSHOT_DIRECTORY) {
      await expect(this.getControl('Loading')).toBeHidden();
      await this.page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, `${name}.png`) });
    }
  }

  async signIn(email) {
    await this.page.goto(this.url);
    await this.fillFields({ Email: email, 'Server address': process.env.TEST_SERVER_URL });
    await this.captureScreen('sign-in');
    await this.pressControls('Email me a code');
    await this.getControl('6-digit code').waitFor();
    await this.fillFields({ '6-digit code': await backend.mailer.getSignInCode(email) });
    await this.pressControls('Sign in');
  }

  async signInAs(client) {
    await this.signIn((await client.callRoute('getCurrentUser')).email);
  }
}

export const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const staticServer = createServer(sirv(BUILD_DIRECTORY, { dotfiles: true })).listen(0, '127.0.0.1');
    await once(staticServer, 'listening');
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));

    await runTest(new PreviewPage(page, `http://127.0.0.1:${staticServer.address().port}`));

    staticServer.close();
    expect(pageErrors).toEqual([]);
  },
});
