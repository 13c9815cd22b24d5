import type { Browser, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { Seller } from '../../server/src/testing/seller';
import { launchChromium } from './chromium';
import { expect } from './inspect';
import { openPhone, type Phone, type PhoneOptions } from './phone';
import { type ServerOptions, type ServerProcess, startServer } from './server';

interface OpenOptions extends Omit<PhoneOptions, 'session'> {
  /** Opens the app signed in as this member. */
  as?: Seller;
  /** A .y4m or .mjpeg file that the app sees as its camera. */
  camera?: string;
}

interface App {
  readonly server: ServerProcess;
  signUp(): Promise<Seller>;
  open(options?: OpenOptions): Promise<Page>;
}

/** One real server for a test file. Pages close after each test, which fails if one threw or called another origin. */
export function setUpApp(options?: ServerOptions): App {
  let server: ServerProcess;
  const browsers = new Map<string | undefined, Promise<Browser>>();
  const phones: Phone[] = [];

  beforeAll(async () => {
    server = await startServer(options);
  });
  afterEach(async () => {
    const opened = phones.splice(0);
    const problems = opened.flatMap((phone) => phone.problems);
    await Promise.all(opened.map(({ page }) => page.context().close()));
    expect(problems).toEqual([]);
  });
  afterAll(async () => {
    for (const browser of browsers.values()) await (await browser).close();
    await server.close();
  });

  return {
    get server() {
      return server;
    },
    signUp: () => Seller.signUp(server.url),
    async open({ as, camera, ...phoneOptions } = {}) {
      const browser = browsers.get(camera) ?? launchChromium(camera);
      browsers.set(camera, browser);
      const phone = await openPhone(await browser, server.url, { ...phoneOptions, session: as?.session });
      phones.push(phone);
      return phone.page;
    },
  };
}
