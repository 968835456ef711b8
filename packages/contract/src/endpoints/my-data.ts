import { defineEndpoints } from '../core/endpoint';

export const myDataEndpoints = defineEndpoints({
  downloadMyData: {
    summary: 'Everything that this server keeps about the caller, as one JSON file',
    method: 'GET',
    path: '/me/data',
    access: 'signed-in',
    isLarge: true,
    mediaType: 'application/json',
  },
});
