import { gzipSync } from 'node:zlib';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const MAX_GZIPPED_SCRIPT_BYTES = 150_000;

function enforceScriptSizeLimit(): Plugin {
  return {
    name: 'script-size-limit',
    writeBundle(_options, bundle) {
      // NODE_ENV=development bundles React's development build, which is never served to a club.
      if (!this.environment.config.isProduction) return;
      let gzippedBytes = 0;
      for (const file of Object.values(bundle)) {
        if (file.type === 'chunk') gzippedBytes += gzipSync(file.code).length;
      }
      if (gzippedBytes > MAX_GZIPPED_SCRIPT_BYTES)
        this.error(`The scripts are ${gzippedBytes} bytes gzipped; the limit is ${MAX_GZIPPED_SCRIPT_BYTES}`);
    },
  };
}

export default defineConfig({
  base: '/screen/',
  logLevel: 'warn',
  plugins: [react(), enforceScriptSizeLimit()],
  build: {
    // Clubs use old tablets, and a television's browser is never updated.
    target: ['chrome85', 'firefox90', 'safari14.1', 'ios14.5'],
    // src/updates.ts reads it to detect a new release.
    manifest: 'build.json',
    rolldownOptions: {
      input: ['index.html', 'src/pageFonts.css'],
      output: {
        // The server's pages link pageFonts.css by name, so it has no content hash.
        assetFileNames: ({ names }) =>
          names.includes('pageFonts.css') ? '[name][extname]' : 'assets/[name]-[hash][extname]',
      },
    },
  },
});
