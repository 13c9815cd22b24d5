import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect as baseExpect } from '@playwright/test';
import type { Page } from 'playwright-core';
import { CACHE } from '../../scripts/paths';

/** Playwright's assertions, which wait, with room for a busy machine. */
export const expect = baseExpect.configure({ timeout: 30_000 });

/** Fails on what axe finds against WCAG 2.2 AA. It tries again for a while, since a fade looks like poor contrast. */
export async function expectAccessible(page: Page): Promise<void> {
  const findings = async (): Promise<string[]> => {
    const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']);
    const { violations } = await axe.analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  };
  await expect.poll(findings, { timeout: 15_000 }).toEqual([]);
}

/** Saves .cache/screenshots/NAME.png, to be looked at. Nothing compares it. */
export async function screenshot(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: join(CACHE, 'screenshots', `${name}.png`), animations: 'disabled' });
}
