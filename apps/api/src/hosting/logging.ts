import type { FastifyServerOptions } from 'fastify';

interface LoggedError {
  type: string;
  message: string;
  stack: string;
  [detail: string]: unknown;
}

/** Drivers quote people's values in their messages, so only the kind of error and its place are kept. */
function describeError(error: NodeJS.ErrnoException): LoggedError {
  const frames = String(error.stack).replace(error.message, '').split('\n');
  return {
    type: error.name,
    code: error.code,
    message: 'withheld',
    stack: frames.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}

/** Warnings and failures only, with nothing from any request. */
export const LOGGER = {
  level: 'warn',
  serializers: { err: describeError, req: () => ({}) },
} satisfies FastifyServerOptions['logger'];
