import sharp from 'sharp';
import supertest from 'supertest';
import type { TestServer } from './test-server';

/** Uploads a picture of one colour, and returns its address. */
export async function uploadPhoto(
  { url }: TestServer,
  owner: { token: () => string },
  background: string,
) {
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background } }).png();
  const { body } = await supertest(url)
    .post('/photos')
    .auth(owner.token(), { type: 'bearer' })
    .attach('file', await picture.toBuffer(), 'photo.png')
    .expect(201);
  return body.url as string;
}
