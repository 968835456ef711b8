import type { FastifyInstance } from 'fastify';
import { deletionRoutes } from './features/account-deletion';
import { accountRoutes } from './features/accounts';
import { authRoutes, credentialRoutes, identifyRequest } from './features/auth';
import { blockRoutes } from './features/blocks';
import { cashRoutes } from './features/cash';
import { checkoutRoutes } from './features/checkout';
import { deliveryRoutes } from './features/delivery';
import { discoveryRoutes } from './features/discovery';
import { registerLiveChannel } from './features/live';
import { mapRoutes } from './features/map';
import { mediaRoutes } from './features/media';
import { menuRoutes } from './features/menu';
import { menuImportRoutes } from './features/menu-import';
import { myDataRoutes } from './features/my-data';
import { notificationRoutes } from './features/notifications';
import { orderRoutes, orderSearchRoutes } from './features/orders';
import { paymentRoutes, registerTestPayPage } from './features/payments';
import { placeRoutes } from './features/places';
import { promotionRoutes } from './features/promotions';
import { ratingRoutes } from './features/ratings';
import { reportRoutes } from './features/reports';
import { registerAppLinks } from './features/restaurant-links';
import { kitchenRoutes, paymentAccountRoutes, restaurantRoutes } from './features/restaurants';
import { staffRoutes } from './features/staff';
import { systemRoutes } from './features/system';
import { transferRoutes } from './features/transfers';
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
  credentialRoutes,
  deletionRoutes,
  deliveryRoutes,
  discoveryRoutes,
  kitchenRoutes,
  mapRoutes,
  mediaRoutes,
  menuImportRoutes,
  menuRoutes,
  myDataRoutes,
  notificationRoutes,
  orderRoutes,
  orderSearchRoutes,
  paymentAccountRoutes,
  paymentRoutes,
  placeRoutes,
  promotionRoutes,
  ratingRoutes,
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
