import type * as Native from './page-data';

const text = document.getElementById('page-data')?.textContent;

export const pageData = (text ? JSON.parse(text) : undefined) as typeof Native.pageData;

// Held from the start, because the app's first render takes it out of the page.
let firstLook = document.getElementById('first-look');

export const takeEarlyTap: typeof Native.takeEarlyTap = () => {
  const dishId = firstLook?.querySelector<HTMLInputElement>(':checked')?.value;
  firstLook = null;
  return dishId;
};
