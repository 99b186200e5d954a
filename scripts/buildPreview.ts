import { runExpo } from './expo';

runExpo('apps/mobile/dev/browser', ['export', '--platform', 'web', '--no-minify']);
