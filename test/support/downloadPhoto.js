import sharp from 'sharp';
import { createClient } from '../../server/test/support/startTestServer.js';

/** Resolves to the bytes of a photo, and rejects unless both it and its thumbnail decode to the last pixel. */
export async function downloadPhoto(serverUrl, session, id) {
  async function downloadImage(query) {
    const { body } = await createClient(serverUrl, session).get(`/photos/${id}/file`).query(query).expect(200);
    await sharp(body).raw().toBuffer();
    return body;
  }
  const [bytes] = await Promise.all([downloadImage({}), downloadImage({ size: 'thumbnail' })]);
  return bytes;
}
