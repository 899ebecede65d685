import type { Locator, Page } from '@playwright/test';
import type { Credentials } from '../../dev/apiClient';

import { expect } from '@playwright/test';

import { previewUrl } from './stack';

type DeviceSwitch =
  | 'Network'
  | 'Deliver network events'
  | 'Camera permission'
  | 'Low storage (120 MB free)'
  | '200% text';

/** The app in the preview. Its locators skip the screens that lie hidden under the current one. */
export class Phone {
  readonly frame: Locator;

  constructor(readonly page: Page) {
    this.frame = page.getByTestId('phone');
  }

  getText(text: string | RegExp): Locator {
    return this.frame.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A string `name` matches the whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.frame.getByRole('button', { name, exact: true });
  }

  getField(label: string): Locator {
    return this.frame.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  /** Starts the app; when it is running, kills it first. */
  async launch(): Promise<void> {
    await this.page.goto(previewUrl);
  }

  /** Launches the app, signs in and waits for Home. */
  async signIn({ email, password }: Credentials): Promise<void> {
    await this.launch();
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
    await this.pressButton('Sign in');
    await expect(this.getButton('New session')).toBeVisible();
  }

  async setDeviceSwitch(name: DeviceSwitch, isOn: boolean): Promise<void> {
    await this.page.getByRole('checkbox', { name, exact: true }).setChecked(isOn);
  }

  async setScreenSize(size: 'phone' | 'small' | 'tablet'): Promise<void> {
    await this.page.getByLabel('Screen size').selectOption(size);
  }

  /** Answers the open camera with `jpeg`. */
  async takePhoto(jpeg: Buffer): Promise<void> {
    await this.frame
      .getByLabel('Photo from disk')
      .setInputFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg });
  }
}
