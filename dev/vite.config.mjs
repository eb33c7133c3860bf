import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Rendering libraries such as react-native-svg ship their own browser builds as `.web.js`.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
}));
