import { it } from 'vitest';
import { expect, expectAccessible, setUpApp } from '../support';
import { button, field, fillIn, shown } from './steps';

const app = setUpApp();

it.each([
  ['acceptance check 5: undercutting 90.00 by 1.00 sets 89.00 and logs it', '90.00', '89.00'],
  ['acceptance check 6: undercutting 70.00 stops at the floor of 80.00', '70.00', '80.00'],
])('%s', async (_, comparable, price) => {
  const seller = await (await app.signUp()).connect('stubhub');
  const { id, eventId, section } = await seller.addLiveListing();
  await seller.call('simulateComparable', {
    params: { marketplace: 'stubhub' },
    body: { eventId, section, price: comparable },
  });
  const page = await app.open({ as: seller, path: '/pricing' });

  await button(page, 'Add rule').click();
  await fillIn(page, { Name: 'A dollar under', 'Step, in dollars': '1' });
  // An active rule could run by itself before the preview is read.
  await page.getByRole('switch', { name: 'Active' }).click();
  await button(page, 'Save rule').click();
  await expect(button(page, 'Run now')).toBeVisible();
  const rulePage = page.url();

  await page.goto(`/app/listing/${id}`);
  await button(page, 'Assign a pricing rule').click();
  await page.getByRole('radio', { name: /A dollar under/ }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto(rulePage);
  await button(page, 'Preview').click();
  await expect(shown(page, `$100.00 → $${price}`)).toBeVisible();
  await expectAccessible(page);
  expect(await seller.listingOnce(id)).toMatchObject({ price: '100.00', priceChanges: [] });

  await button(page, 'Back').click();
  await button(page, 'Run now').click();
  await expect(shown(page, 'Prices changed: 1 of 1')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Preview').click();
  await button(page, /Stays at/).click();
  await expect(shown(page, `$${price} each`)).toBeVisible();
  await expect(shown(page, `$100.00 → $${price}`)).toBeVisible();
  expect((await seller.listingOnce(id)).priceChanges).toMatchObject([{ oldPrice: '100.00', newPrice: price }]);
});

it('checks a rule’s fields, then edits and deletes it', async () => {
  const seller = await app.signUp();
  const page = await app.open({ as: seller, path: '/pricing' });
  await button(page, 'Add rule').click();
  await page.getByRole('radio', { name: 'Undercut by %' }).click();
  await fillIn(page, { Name: 'Five off', 'Step, in percent': '5', 'Run interval, in minutes': '14' });
  await button(page, 'Save rule').click();
  await expect(shown(page, /Enter a whole number from 15/)).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Run interval, in minutes').fill('30');
  await button(page, 'Save rule').click();
  await expect(shown(page, '5% under the lowest comparable')).toBeVisible();

  await button(page, 'Edit rule').click();
  await page.getByRole('radio', { name: 'Match' }).click();
  await page.getByRole('radio', { name: 'Same price level' }).click();
  await button(page, 'Save rule').click();
  await expect(button(page, 'Run now')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Five off/)).toContainText(
    /Every 30 minutes.*Matches the lowest comparable.*Same price level/,
  );
  await expectAccessible(page);

  await button(page, /Five off/).click();
  await button(page, 'Delete rule').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No pricing rules yet')).toBeVisible();
  expect((await seller.call('listRules')).items).toEqual([]);
});

it('shows an assistant neither the rules nor a way to assign one', async () => {
  const owner = await app.signUp();
  const { id } = await owner.addListing();
  const page = await app.open({ as: await owner.addAssistant(), path: `/listing/${id}` });
  await expect(shown(page, 'No rule')).toBeVisible();
  await expect(button(page, 'Assign a pricing rule')).toBeHidden();

  await page.goto('/app/pricing');
  await expect(page).toHaveURL(/orders/);
});
