import { pageQuery, point, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out, page } from '../core/outputs';
import { order } from './order';

const riderLocation = shape({ orderId: out.text, lat: out.number, lng: out.number, at: out.time });
export type RiderLocation = InferType<typeof riderLocation>;

export const deliveryEndpoints = defineEndpoints({
  listMyDeliveries: {
    summary: 'What the caller carries or may take, at every restaurant, newest first',
    method: 'GET',
    path: '/me/deliveries',
    access: 'signed-in',
    query: shape(pageQuery),
    output: page(order),
  },
  shareLocation: {
    summary: "Report the rider's position: only by the assigned rider, and only while Out",
    method: 'POST',
    path: '/orders/:orderId/location',
    touches: ['riderPosition'],
    access: 'order-party',
    body: shape(point),
    output: riderLocation,
  },
  getRiderLocation: {
    summary: "The rider's latest position, if there is one",
    method: 'GET',
    path: '/orders/:orderId/location',
    access: 'order-party',
    output: shape({ location: riderLocation.nullable() }),
  },
});
