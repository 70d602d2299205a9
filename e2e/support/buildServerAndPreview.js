import {execFileSync} from 'node:child_process';
import {build} from 'vite';
import {SERVER_DIRECTORY} from '../../dev/backend/settings';
import {createViteConfig} from '../../dev/preview/createViteConfig';

// Playwright requires its global setup to be a default export.
export default async function buildServerAndPreview() {
  execFileSync('cargo', ['build', '--example', 'dev_server'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  process.env.NODE_ENV ??= 'production';
  await build(createViteConfig());
}
