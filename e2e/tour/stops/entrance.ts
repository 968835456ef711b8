import { expect, type Page } from '@playwright/test';
import { fill, press } from '../../support/actions';
import { pressing, starting } from '../steps';
import type { Leg } from '../stop';

const newEmail = () => `${crypto.randomUUID().slice(0, 8)}@example.test`;

export const entranceStops = (({ shop, emptyShop, inviteToken, mail }, t) => {
  const email = newEmail();
  const mailedCode = () => new RegExp(String.raw`${email}[^]*?\b(\d{6})\b`).exec(mail())?.[1];

  async function askForCode(page: Page, address: string) {
    await fill(page, { [t('auth.email')]: address });
    await press(page, t('auth.sendCode'));
  }

  async function signUpByCode(page: Page) {
    await page.goto('/app/sign-in/code');
    await askForCode(page, email);
    await expect.poll(mailedCode).toBeDefined();
    await fill(page, { [t('auth.code')]: mailedCode() ?? '' });
    await press(page, t('auth.signIn'));
    await page.waitForURL('/app/welcome');
  }

  return {
    SignIn: [
      {
        who: 'guest',
        path: '/app/sign-in',
        views: {
          invalid: pressing(t('auth.signIn')),
          language: pressing(starting(t('profile.language'))),
        },
      },
    ],
    SignUp: [
      { who: 'guest', path: '/app/sign-up', views: { invalid: pressing(t('auth.signUp')) } },
    ],
    EmailCode: [
      {
        who: 'guest',
        path: '/app/sign-in/code',
        views: { sent: (page) => askForCode(page, newEmail()) },
      },
    ],
    ResetPassword: [
      {
        who: 'guest',
        path: '/app/sign-in/reset',
        views: { sent: (page) => askForCode(page, newEmail()) },
      },
    ],
    ResetLink: [{ who: 'guest', path: '/app/reset/any-token' }],
    Join: [
      { who: 'guest', path: `/app/join/${inviteToken}` },
      { who: 'owner', state: 'member', path: `/app/join/${inviteToken}` },
      {
        who: 'guest',
        state: 'used',
        path: '/app/join/any-token',
        refusal: { status: 404, path: /invites/ },
      },
    ],
    Privacy: [{ who: 'guest', path: '/app/privacy' }],
    DeleteAccount: [{ who: 'guest', path: '/app/delete-account' }],
    Link: [
      {
        who: 'guest',
        path: `/r/${shop.slug}`,
        views: {
          cart: pressing(/^Adobo/, starting(t('restaurant.add'))),
          checkout: pressing(starting(t('cart.viewWithCount', { count: 1 }))),
        },
      },
      { who: 'guest', state: 'empty', path: `/r/${emptyShop.slug}` },
    ],
    // Comes last, since it signs the guest in.
    CompleteProfile: [{ who: 'guest', before: signUpByCode, path: '/app/welcome' }],
  };
}) satisfies Leg;
