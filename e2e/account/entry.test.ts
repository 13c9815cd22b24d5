import { it } from 'vitest';
import { PASSWORD } from '../../server/src/testing/seller';
import { expect, expectAccessible, screenshot, setUpApp } from '../support';

const app = setUpApp();

it('signs up, stays signed in after a reload, tidies the account, and leaves nothing at sign-out', async () => {
  const page = await app.open({ permissions: ['clipboard-read', 'clipboard-write'] });
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(' New.Seller@Example.com ');
  await page.getByRole('textbox', { name: 'Password' }).fill('short');
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await page.getByRole('button', { name: 'Show password' }).click();
  await expect(page.getByRole('textbox', { name: 'Password' })).toHaveJSProperty('type', 'text');
  await screenshot(page, 'sign-up');
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('No inventory yet')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'More' }).click();
  await screenshot(page, 'more');
  await page.getByRole('button', { name: /^Account/ }).click();
  await page.getByRole('button', { name: 'Change name' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Day desk');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Day desk', { exact: true })).toHaveCount(2);
  await page.getByRole('button', { name: /^Invite an assistant/ }).click();
  await page.getByRole('button', { name: 'Copy code' }).click();
  await expect(page.getByTestId('invite-code')).toHaveText(
    await page.evaluate<string>('navigator.clipboard.readText()'),
  );
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Withdraw/ }).click();
  await expect(page.getByText('Unused code')).toBeHidden();

  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await expect.poll(() => page.evaluate('Object.keys(localStorage)')).toEqual([]);
});

it('refuses a wrong password, signs in, and returns to sign-in when the account is deleted', async () => {
  const seller = await app.signUp();
  const page = await app.open();
  await page.getByRole('textbox', { name: 'Email' }).fill(seller.session.member.email);
  await page.getByRole('textbox', { name: 'Password' }).fill('not the password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Forgot your password?')).toBeVisible();
  await screenshot(page, 'sign-in');
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Account/ }).click();
  await page.getByRole('button', { name: /^Delete account/ }).click();
  await expect(page.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete');
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  expect((await seller.refused('readProfile')).status).toBe(401);
});

it('lets an invited assistant join, and signs them out when they are removed', async () => {
  const owner = await app.open({ as: await app.signUp(), path: '/account', colorScheme: 'dark', width: 360 });
  await owner.getByRole('button', { name: /^Invite an assistant/ }).click();
  const code = await owner.getByTestId('invite-code').innerText();
  await owner.getByRole('button', { name: 'Close' }).click();

  const assistant = await app.open({ path: '/sign-up' });
  await assistant.getByRole('radio', { name: 'Joining a team' }).click();
  await assistant.getByRole('textbox', { name: 'Invite code' }).fill(` ${code.toLowerCase()} `);
  await assistant.getByRole('textbox', { name: 'Your name' }).fill('Night desk');
  await assistant.getByRole('textbox', { name: 'Email' }).fill('night.desk@example.com');
  await assistant.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await assistant.getByRole('button', { name: 'Join the team' }).click();
  await expect(assistant.getByRole('tab', { name: 'Analytics' })).toBeVisible();
  await expect(assistant.getByRole('tab', { name: 'Payments' })).toHaveCount(0);

  await expect(owner.getByText('night.desk@example.com')).toBeVisible();
  await screenshot(owner, 'account');
  await owner.getByRole('button', { name: 'Remove Night desk' }).click();
  await owner.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(assistant.getByText('Your session has ended.')).toBeVisible();
});

it('saves notification switches and a phone number, and says what cannot be sent', async () => {
  const seller = await app.signUp();
  const page = await app.open({ as: seller, path: '/notifications', width: 360 });
  await expect(page.getByText('This server is not set up to send SMS.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Price change by Push' })).not.toBeChecked();
  await page.getByRole('switch', { name: 'Price change by Push' }).click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('(212) 555-0142');
  await page.getByRole('button', { name: 'Save number' }).click();
  await expect(page.getByRole('textbox', { name: 'Mobile number' })).toHaveValue('+1 212 555 0142');
  await expect
    .poll(async () => (await seller.call('readProfile')).member)
    .toMatchObject({ phone: '+12125550142', notifyPrefs: { price_change: { push: true, sms: false } } });
  await screenshot(page, 'notifications');
  await expectAccessible(page);
});
