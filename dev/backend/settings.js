import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve('server');

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://localhost/fieldstride';
