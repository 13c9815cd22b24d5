import type { Session } from '@ticket-inventory/core';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

export interface PhoneOptions {
  /** Opens the app already signed in. */
  session?: Session;
  /** A route of the app, such as `/orders`. */
  path?: string;
  colorScheme?: 'light' | 'dark';
  timeZone?: string;
  width?: number;
  height?: number;
  permissions?: string[];
  /** What the phone had stored before the app opens. */
  storage?: StoredItem[];
}

export interface StoredItem {
  name: string;
  value: string;
}

export interface Phone {
  page: Page;
  /** Uncaught errors, and requests that would have left for another origin. */
  problems: string[];
}

/** Opens the web build in a phone-sized browser profile of its own. */
export async function openPhone(browser: Browser, origin: string, options: PhoneOptions): Promise<Phone> {
  const { session, path = '/', colorScheme = 'light', timeZone = 'America/New_York', storage = [] } = options;
  const { width = 390, height = 844, permissions } = options;
  const localStorage = [...storage, ...(session ? storedSession(session) : [])];
  const device: BrowserContextOptions = { viewport: { width, height }, deviceScaleFactor: 2, hasTouch: true };
  const context = await browser.newContext({
    ...device,
    colorScheme,
    permissions,
    locale: 'en-US',
    timezoneId: timeZone,
    baseURL: origin,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  context.setDefaultTimeout(30_000);

  const problems: string[] = [];
  context.on('weberror', (event) => problems.push(`Uncaught error: ${event.error().stack ?? event.error().message}`));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) problems.push(message.text());
  });
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http') && url.origin !== origin) problems.push(`Outside request: ${url}`);
  });

  const page = await context.newPage();
  await page.goto(`/app${path}`);
  return { page, problems };
}

/** The session as the app's secret storage keeps it in a browser. */
function storedSession(session: Session): StoredItem[] {
  return [
    { name: 'secret:device:session', value: JSON.stringify(['session']) },
    { name: 'keychain:session', value: JSON.stringify(JSON.stringify(session)) },
  ];
}
