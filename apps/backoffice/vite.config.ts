import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  build: {
    reportCompressedSize: false,
    // MapLibre is one module of about 1 MB, and only the screens with a map load it.
    chunkSizeWarningLimit: 1200,
  },
  server: { proxy: { '^/(ops|cities|app-config)': 'http://127.0.0.1:3000' } },
});
