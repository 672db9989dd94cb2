import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { toBuffer as encodeQrImage } from 'qrcode';

import { buildSignatureStrokes } from '../../dev/drawings/signature';
import { fetchMails, receiveCode } from '../../dev/inbox';
import type { PhoneConditions } from '../../dev/phoneConditions';
import type { Seeder } from '../../dev/seed/seeder';
import type { Language } from '../../src/domain/entities/fields';
import { captureScreen } from './captureScreen';
import { readShare, type ReceivedShare } from './shares';

/** One simulated phone: the app in a browser context of its own. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly email: string,
    readonly language: Language,
  ) {}

  /** Stands for killing the app and opening it again. */
  async relaunchApp(): Promise<void> {
    await this.page.goto('/phone.html');
  }

  /** Signs in with a mailed code through the session service, skipping the screens. */
  signIn(email = this.email): Promise<void> {
    return this.page.evaluate(
      address => window.phoneControls.signIn(address),
      email,
    );
  }

  /** Runs `requestCode` and resolves to the code that it causes the server to mail. */
  receiveCode(
    requestCode: () => Promise<unknown>,
    email = this.email,
  ): Promise<string> {
    return receiveCode(() => fetchMails(this.page.url()), email, requestCode);
  }

  /**
   * Closes the app, runs `seedAccount` on the signed-in account's services and
   * opens the app again. `seedAccount` runs in the browser, so it cannot use the
   * spec's imports or variables: pass JSON values as `argument`.
   */
  async seed<Result, Argument = undefined>(
    seedAccount: (seeder: Seeder, argument: Argument) => Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    return this.page.evaluate(
      `window.phoneControls.seed(seeder => (${seedAccount})(seeder, ${JSON.stringify(argument)}))`,
    );
  }

  /** Sets the panel's switches or the clock offset. */
  async setConditions(conditions: Partial<PhoneConditions>): Promise<void> {
    await this.page.evaluate(state => {
      window.phoneControls.store.setState(state);
    }, conditions);
  }

  /** Makes the camera return these files in order, repeating. */
  async supplyPhotos(paths: string[]): Promise<void> {
    const photoUrls = [];
    for (const path of paths) {
      const url = `/supplied-photos/${randomUUID()}`;
      await this.page.route(url, route => route.fulfill({ path }));
      photoUrls.push(url);
    }
    await this.setConditions({ photoUrls, captureCount: 0 });
  }

  /** Presses the topmost button whose accessible name contains `name`. */
  pressButton(name: string | RegExp): Promise<void> {
    return this.page.getByRole('button', { name }).last().click();
  }

  /** Presses `button`, which opens the gallery, and picks the files at `paths`. */
  async pickFromGallery(button: Locator, paths: string[]): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await chooser.setFiles(paths);
  }

  /** Holds a PNG in front of the scanner, now or when it next opens. */
  async showQrImage(png: Buffer): Promise<void> {
    await this.page.evaluate(bytes => {
      const qrFile = new File([bytes], 'qr.png', { type: 'image/png' });
      window.phoneControls.store.setState({ qrFile });
    }, new Uint8Array(png));
  }

  async showQrCode(payload: string): Promise<void> {
    await this.showQrImage(
      await encodeQrImage(payload, { margin: 20, scale: 10 }),
    );
  }

  /** Presses `button` and resolves to what the app then shares, mails or prints. */
  readShare(button: Locator): Promise<ReceivedShare> {
    return readShare(this.page, button);
  }

  /** Includes `app-settings:` for each time the app opened the system settings. */
  listOpenedUrls(): Promise<string[]> {
    return this.page.evaluate(
      () => window.phoneControls.store.getState().openedUrls,
    );
  }

  /** Signs the visible pad. Different names give different signatures. */
  async drawSignature(name: string): Promise<void> {
    const { mouse } = this.page;
    const pad = this.page
      .getByTestId('signature-pad')
      .filter({ visible: true });
    await pad.hover();
    const box = await pad.evaluate(element => element.getBoundingClientRect());
    for (const stroke of buildSignatureStrokes(name)) {
      for (const [pointIndex, { x, y }] of stroke.entries()) {
        await mouse.move(box.x + x * box.width, box.y + y * box.height);
        if (pointIndex === 0) {
          await mouse.down();
        }
      }
      await mouse.up();
    }
  }

  /** A string `name` must match the whole accessible name. */
  pressControl(
    name: string | RegExp,
    role: 'button' | 'radio' | 'switch' | 'tab' = 'button',
  ): Promise<void> {
    return this.page.getByRole(role, { name, exact: true }).click();
  }

  typeText(label: string, text: string): Promise<void> {
    return this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .fill(text);
  }

  /** Waits for the last visible element that reads `text`, and scrolls to it first. */
  captureScreenAt(name: string, text: string): Promise<void> {
    const anchor = this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .last();
    return this.captureScreen(name, anchor);
  }

  captureScreen(name: string, anchor?: Locator): Promise<void> {
    return captureScreen(this, name, anchor);
  }
}
