import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type {
  KitchenTabParams,
  OrderingTabParams,
  RootParams,
} from '../../apps/mobile/src/shell/routes';
import type { ExpectedError } from '../support/watch-errors';
import type { Scene } from './scene';

/** Every route that draws a screen. The other two only hold tabs. */
export type ScreenName =
  | Exclude<keyof RootParams, 'Ordering' | 'Kitchen'>
  | keyof OrderingTabParams
  | keyof KitchenTabParams;

export type Visitor = 'guest' | keyof Scene['people'];

export type Step = (page: Page) => Promise<unknown>;

export interface Stop {
  who: Visitor;
  path: string;
  /** Tells it apart from the other stops on its screen. */
  state?: string;
  /** What the visitor does before going there, such as filling a cart. */
  before?: Step;
  /** The request that the server is meant to refuse there. */
  refusal?: ExpectedError;
  /** It shows a spinner for as long as it is looked at. */
  isWaiting?: boolean;
  /** Sheets and other views, opened in turn. None may change anything on the server. */
  views?: Record<string, Step>;
}

type Stops = Record<ScreenName, [Stop, ...Stop[]]>;

/** Part of the tour. It finds controls through `t`, so that it can be walked in any language. */
export type Leg = (scene: Scene, t: TFunction) => Partial<Stops>;
