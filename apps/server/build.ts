import { build } from 'esbuild';
import packageJson from './package.json';

const registryDependencies = Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@table-tennis/'));

// The workspace packages are TypeScript source, so they are bundled; registry packages load from node_modules.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: registryDependencies,
});
