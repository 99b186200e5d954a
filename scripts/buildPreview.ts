import { EXPORT_ARGS, runExpo } from './expo';

runExpo('apps/mobile/dev/browser', [...EXPORT_ARGS, '--platform', 'web', '--no-minify']);
