import type { Town } from '../../packages/contract/test/town';

/** In the sample town, so that its streets are on the map and its restaurants are neighbours. */
const SHOP_PIN = { lat: 15.6248, lng: 120.9568 };

const group = (name: string, maxPick: number, prices: Record<string, number>) => ({
  name,
  required: maxPick === 1,
  maxPick,
  choices: Object.entries(prices).map(([choice, priceDelta]) => ({ name: choice, priceDelta })),
});

/** The hard case for a layout: long names, large amounts and no photos. */
export async function openBusyShop(town: Town) {
  const shop = await town.openShop({
    name: 'Aling Maria Concepcion’s Original Lutong Bahay at Ihaw-Ihaw',
    cuisine: 'Kapampangan home cooking',
    addressLine: 'Stall 14, New Public Market Annex, Sampaguita Street, Bagong Silang',
    ...SHOP_PIN,
    radiusKm: 3,
    minOrder: 15_000,
    offersPickup: true,
    isVatRegistered: true,
  });
  const platter = await shop.addItem({
    name: 'Crispy Pata with Kare-Kare Sauce and Bagoong Rice, Family Bilao',
    description: 'A whole pork leg, simmered until tender and fried twice. Serves four to six.',
    price: 127_450,
    optionGroups: [
      group('Rice', 1, { 'Plain rice': 0, 'Bagoong rice with green mango and salted egg': 6000 }),
      group('Add-ons', 2, { Atchara: 1500, 'Extra sauce': 2500 }),
    ],
  });
  await shop.addItem({ name: 'Halo-Halo', price: 9500, available: false });
  const promotion = await shop.addPromotion({
    code: 'BARANGAY-FIESTA-2027',
    minSpend: 50_000,
    maxDiscount: 10_000,
  });
  await shop.addWallet();
  return { ...shop, platter, promotion };
}

export type BusyShop = Awaited<ReturnType<typeof openBusyShop>>;
