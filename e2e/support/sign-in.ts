import { expect, type Page } from '@playwright/test';
import { PASSWORD } from '../../packages/contract/test/town';

export async function signIn(page: Page, { email }: { email: string }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  const button = page.getByRole('button', { name: 'Sign in', exact: true });
  await button.click();
  await expect(button).toBeHidden();
}
