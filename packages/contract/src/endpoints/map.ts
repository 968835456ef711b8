import { oneOf, shape, text } from '@food-delivery/domain/fields';
import { defineEndpoints } from '../core/endpoint';

export const mapEndpoints = defineEndpoints({
  getMapStyle: {
    summary:
      "A MapLibre style: TomTom's tiles, for the signed-in only, or else the server's own streets",
    method: 'GET',
    path: '/map/style.json',
    access: 'optionally-signed-in',
    query: shape({ scheme: oneOf(['light', 'dark']).default('light') }),
    mediaType: 'application/json',
  },
  getStreetTile: {
    summary: "A vector tile of the server's own streets",
    method: 'GET',
    path: '/map/streets/:version/:z/:x/:y',
    access: 'anyone',
    mediaType: 'application/x-protobuf',
  },
  getTomTomTile: {
    summary: 'A TomTom tile, passed through. `pass` comes from the style and ends with its session',
    method: 'GET',
    path: '/map/tomtom/:z/:x/:y',
    access: 'anyone',
    query: shape({
      pass: text(200).default(''),
      scheme: oneOf(['light', 'dark']).default('light'),
    }),
    mediaType: 'image/png',
  },
  getMapCopyright: {
    summary: "The map's full copyright text",
    method: 'GET',
    path: '/map/copyright',
    access: 'signed-in',
    mediaType: 'text/plain; charset=utf-8',
  },
});
