import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: 'page',
  base: '/demo/',
  plugins: [react()],
  build: { outDir: '../dist', emptyOutDir: true },
});
