import type { Page } from '@playwright/test';
import { choose, fill, press } from '../../support/actions';
import { pressing, starting } from '../steps';
import type { Leg, Stop } from '../stop';

const MENU_FILE = {
  name: 'menu.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    'Category,Name,Size,Price\nMains,Pork Sisig,,180\nMains,Bulalo,,ask\nDrinks,Iced Tea,Small,45\nDrinks,Iced Tea,Large,65\n',
  ),
};

function fullAndEmpty(who: Stop['who'], page: string, views?: Stop['views']): [Stop, Stop] {
  const path = `/app/kitchen/${page}`;
  return [
    { who, path, views },
    { who: 'newOwner', state: 'empty', path },
  ];
}

export const ownerStops = (({ shop }, t) => {
  async function chooseMenuFile(page: Page) {
    const chooser = page.waitForEvent('filechooser');
    await press(page, t('menuImport.chooseFile'));
    await (await chooser).setFiles(MENU_FILE);
  }

  async function leaveUnsaved(page: Page) {
    await fill(page, { [t('promotions.code')]: 'MERIENDA' });
    await press(page, t('common.back'));
  }

  return {
    Menu: fullAndEmpty('sampleOwner', 'menu', {
      category: pressing(t('menu.editCategory', { name: 'Rice meals' })),
      arrange: pressing(t('menu.arrange')),
    }),
    ItemEdit: [
      {
        who: 'owner',
        path: `/app/kitchen/dish/${shop.platter.id}`,
        views: { delete: pressing(t('menu.deleteDish')) },
      },
    ],
    MenuImport: [
      {
        who: 'sampleOwner',
        path: '/app/kitchen/import',
        views: { preview: chooseMenuFile, columns: pressing(t('menuImport.columns')) },
      },
    ],
    Reports: fullAndEmpty('sampleOwner', 'reports', {
      month: (page) => choose(page, t('reports.preset.month')),
      dates: pressing(starting(`${t('reports.dates')},`)),
    }),
    More: [
      { who: 'sampleOwner', path: '/app/kitchen/more' },
      { who: 'sharedRider', state: 'rider', path: '/app/kitchen/more' },
    ],
    RestaurantSettings: [
      {
        who: 'sampleOwner',
        path: '/app/kitchen/settings',
        views: { holiday: pressing(t('setup.addSpecialHours')) },
      },
    ],
    Promotions: fullAndEmpty('sampleOwner', 'promotions', {
      edit: pressing(/% off/),
      end: pressing(t('promotions.end')),
    }),
    PromotionEdit: [
      {
        who: 'sampleOwner',
        path: '/app/kitchen/promotion',
        views: { invalid: pressing(t('common.save')), unsaved: leaveUnsaved },
      },
    ],
    Staff: [
      {
        who: 'owner',
        path: '/app/kitchen/staff',
        views: {
          invite: pressing(t('staff.invite')),
          remove: pressing(t('common.removeNamed', { label: 'Sample Rider' })),
        },
      },
    ],
    PaymentAccounts: fullAndEmpty('owner', 'payments', { add: pressing(t('paymentAccounts.add')) }),
    Blocked: fullAndEmpty('owner', 'blocked'),
    Ratings: fullAndEmpty('owner', 'ratings'),
    Share: [{ who: 'owner', path: '/app/kitchen/share' }],
    Checklist: [{ who: 'newOwner', path: '/app/kitchen/checklist' }],
    Account: [{ who: 'sampleOwner', path: '/app/kitchen/account' }],
  };
}) satisfies Leg;
