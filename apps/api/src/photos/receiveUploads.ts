import { MAX_PHOTO_MEGABYTES, MINUTE_MS } from '@ksg/core';
import type { FastifyError, FastifyInstance } from 'fastify';

import { replyWithError } from '../errorReply';
import { ApiError } from '../errors';
import { turns } from './turns';

const MEGABYTE = 1024 * 1024;
export const MAX_UPLOAD_BYTES = MAX_PHOTO_MEGABYTES * MEGABYTE;

const tooLarge = (): ApiError =>
  new ApiError(
    413,
    'too_large',
    `That photo is over ${MAX_PHOTO_MEGABYTES} MB. Use a smaller one.`,
    'photo',
  );

/** Reads any body as bytes. Large ones are read two at a time; the app's small ones never wait. */
export function receiveUploads(scope: FastifyInstance): void {
  const takeReadingTurn = turns(2);
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));
  scope.setErrorHandler<FastifyError>((error, request, reply) =>
    replyWithError(error.statusCode === 413 ? tooLarge() : error, request, reply),
  );

  scope.addHook('preParsing', async (request, reply) => {
    if (request.method !== 'POST') return;
    const length = Number(request.headers['content-length'] ?? MAX_UPLOAD_BYTES);
    if (length > MAX_UPLOAD_BYTES) throw tooLarge();
    if (length <= MEGABYTE) return;

    const answered = new Promise((resolve) => reply.raw.once('close', resolve));
    const stepOut = await takeReadingTurn();
    // A stalled sender must not keep its turn.
    const deadline = setTimeout(() => reply.raw.destroy(), 2 * MINUTE_MS).unref();
    void answered.then(() => {
      clearTimeout(deadline);
      stepOut();
    });
  });
}
