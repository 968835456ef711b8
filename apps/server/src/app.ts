import type { FastifyInstance } from 'fastify';
import { checkoutRoutes } from './features/checkout';
import { deliveryCommandHandlers, deliveryRoutes } from './features/delivery';
import { discoveryRoutes, registerAppLinks } from './features/discovery';
import { registerLiveChannel } from './features/live';
import { mediaRoutes } from './features/media';
import { menuImportRoutes, menuRoutes } from './features/menu';
import {
  cashRoutes,
  moneyCommandHandlers,
  orderMoneyRoutes,
  paymentRoutes,
  registerTestPayPage,
  transferRoutes,
} from './features/money';
import { commandRoutes, orderRoutes, orderSearchRoutes } from './features/orders';
import {
  accountRoutes,
  authRoutes,
  credentialRoutes,
  identifyRequest,
  notificationRoutes,
} from './features/people';
import { mapRoutes, placeRoutes } from './features/places';
import { deletionRoutes, myDataRoutes } from './features/privacy';
import { promotionRoutes } from './features/promotions';
import { closingRoutes, ledgerRoutes, reportRoutes } from './features/reports';
import {
  blockRoutes,
  kitchenRoutes,
  paymentAccountRoutes,
  restaurantRoutes,
  staffRoutes,
} from './features/restaurants';
import { systemRoutes } from './features/system';
import { createHttpServer } from './infra/http/create-http-server';
import { registerRoutes } from './infra/http/register-routes';
import type { Route } from './infra/http/routes';
import { shedLoad } from './infra/http/shed-load';
import type { Services } from './infra/services';

const routes = [
  accountRoutes,
  authRoutes,
  blockRoutes,
  cashRoutes,
  checkoutRoutes,
  closingRoutes,
  commandRoutes({ ...deliveryCommandHandlers, ...moneyCommandHandlers }),
  credentialRoutes,
  deletionRoutes,
  deliveryRoutes,
  discoveryRoutes,
  kitchenRoutes,
  ledgerRoutes,
  mapRoutes,
  mediaRoutes,
  menuImportRoutes,
  menuRoutes,
  myDataRoutes,
  notificationRoutes,
  orderMoneyRoutes,
  orderRoutes,
  orderSearchRoutes,
  paymentAccountRoutes,
  paymentRoutes,
  placeRoutes,
  promotionRoutes,
  reportRoutes,
  restaurantRoutes,
  staffRoutes,
  systemRoutes,
  transferRoutes,
].flat();

/** The whole API. It does not listen, and starts no background work. */
export async function buildApp(
  services: Services,
  extraRoutes: Route[] = [],
): Promise<FastifyInstance> {
  const app = await createHttpServer(services);
  shedLoad(app, services);
  registerRoutes(app, [...routes, ...extraRoutes], services, identifyRequest);
  registerLiveChannel(app, services);
  registerAppLinks(app, services.config);
  if (services.config.PAYMENTS === 'test') await registerTestPayPage(app, services);
  return app;
}
