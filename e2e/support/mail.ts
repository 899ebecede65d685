import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

import { apiUrl } from './stack';

interface CapturedMail {
  subject: string;
  text: string;
  html: string;
}

/** An email is unique across companies, and the tests share one server. */
export function createEmail(name: string): string {
  return `${name}.${randomUUID().slice(0, 8)}@harborpoint.example`;
}

/** Waits until the worker has sent `mailCount` mails to `recipient`, and returns the latest. */
export async function waitForMail(recipient: string, mailCount = 1): Promise<CapturedMail> {
  let mails: CapturedMail[] = [];
  await expect(async () => {
    const response = await fetch(`${apiUrl}/dev/mail?to=${encodeURIComponent(recipient)}`);
    mails = await response.json();
    expect(mails).toHaveLength(mailCount);
  }).toPass({ intervals: [250], timeout: 60_000 });
  const [latestMail] = mails;
  if (!latestMail) throw new RangeError(`mailCount must be positive, but is ${mailCount}.`);
  return latestMail;
}

/** Returns the invitation or reset link of the latest mail. */
export async function waitForPasswordLink(recipient: string, mailCount = 1): Promise<string> {
  const { text } = await waitForMail(recipient, mailCount);
  const link = /http\S+set-password#\S+/.exec(text)?.[0];
  if (!link) throw new Error(`The mail to ${recipient} has no password link: ${text}`);
  return link;
}
