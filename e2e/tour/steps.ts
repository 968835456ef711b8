import type { Page } from '@playwright/test';
import { button } from '../support/actions';
import { pressOn } from '../support/press-on';

type Name = string | RegExp;

/** For a control whose name goes on with a value or a second line. */
export const starting = (words: string) =>
  new RegExp(`^${words.replace(/[.*+?^${}()|[\]\\]/g, String.raw`\$&`)}`);

/** Presses these buttons in turn. Of several with one name, it takes the topmost sheet's. */
export const pressing =
  (...names: Name[]) =>
  async (page: Page) => {
    for (const name of names) await pressOn(button(page, name).last());
  };
