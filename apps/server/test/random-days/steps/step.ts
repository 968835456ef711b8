import type { Ticket } from '../model/ticket';
import type { Scene } from '../scene';

/** One kind of thing that happens. It is done through the API, and then to the model. */
export interface Step {
  /** Each way in which it could happen now. */
  options: (scene: Scene) => Option[];
  /** Steps that keep the day going have a fixed weight. The others grow rarer each time. */
  weight?: number;
  /** It is one of those by which the owner finishes everything at the end. */
  settles?: boolean;
}

interface Option {
  ticket?: Ticket;
  take: () => Promise<unknown>;
}

type Traits = Omit<Step, 'options'>;

export function stepOn<Target extends object>(
  targets: (scene: Scene) => (Target & { ticket?: Ticket })[],
  take: (target: Target, scene: Scene) => Promise<unknown>,
  traits: Traits = {},
): Step {
  return {
    ...traits,
    options: (scene) =>
      targets(scene).map((target) => ({ ticket: target.ticket, take: () => take(target, scene) })),
  };
}

export const orderStep = (
  fits: (ticket: Ticket, scene: Scene) => boolean,
  take: (ticket: Ticket, scene: Scene) => Promise<unknown>,
  traits?: Traits,
) =>
  stepOn(
    (scene) =>
      scene.world.tickets.filter((ticket) => fits(ticket, scene)).map((ticket) => ({ ticket })),
    ({ ticket }, scene) => take(ticket, scene),
    traits,
  );

export const sceneStep = (
  fits: (scene: Scene) => boolean,
  take: (scene: Scene) => Promise<unknown>,
  traits?: Traits,
) =>
  stepOn(
    (scene) => (fits(scene) ? [{}] : []),
    (_target, scene) => take(scene),
    traits,
  );

/** More than nothing and less than the whole, down to the centavo. The whole must be 2 or more. */
export const partOf = ({ dice }: Scene, whole: number) => 1 + dice.upTo(whole - 1);
