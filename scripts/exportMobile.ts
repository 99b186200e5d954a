import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { EXPORT_ARGS, runExpo } from './expo';

const PROJECT_DIRECTORY = 'apps/mobile';
const MAX_BUNDLE_BYTES = 10_000_000;
const SourceMapSchema = v.pipe(v.string(), v.parseJson(), v.object({ sources: v.array(v.string()) }));

function checkBundle(platform: string): void {
  const bundleDirectory = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  if (sourceMapName === undefined) throw new Error(`${bundleDirectory} has no source map`);

  const sourceMapPath = path.join(bundleDirectory, sourceMapName);
  const { sources } = v.parse(SourceMapSchema, readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources.filter(
    (source) => !source.includes('node_modules/') && /\/(dev|test)\/|\.test\./.test(source),
  );
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);

  const bundleBytes = statSync(sourceMapPath.replace(/\.map$/, '')).size;
  console.log(`${platform}: ${(bundleBytes / 1e6).toFixed(2)} MB, ${sources.length} modules`);
  if (bundleBytes > MAX_BUNDLE_BYTES) throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(
  PROJECT_DIRECTORY,
  [...EXPORT_ARGS, '--platform', 'ios', '--platform', 'android', '--source-maps', ...bytecodeArgs],
  {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://tt.example.com',
  },
);
checkBundle('ios');
checkBundle('android');
