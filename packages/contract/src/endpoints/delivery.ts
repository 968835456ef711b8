import { point, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';

const riderLocation = shape({ orderId: out.text, lat: out.number, lng: out.number, at: out.time });
export type RiderLocation = InferType<typeof riderLocation>;

export const deliveryEndpoints = defineEndpoints({
  shareLocation: {
    summary: "Report the rider's position: only by the assigned rider, and only while Out",
    method: 'POST',
    path: '/orders/:orderId/location',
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
