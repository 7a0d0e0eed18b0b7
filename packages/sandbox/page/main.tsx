import '@fontsource/saira/latin-400.css';
import '@fontsource/saira/latin-600.css';
import '@fontsource/saira/latin-700.css';
import './page.css';
import { palettes } from '@scooter/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Page } from './Page';
import { equipPhone } from './phone/equip';

for (const [name, light] of Object.entries(palettes.light)) {
  const dark = palettes.dark[name as keyof typeof palettes.dark];
  document.documentElement.style.setProperty(`--${name}`, `light-dark(${light}, ${dark})`);
}
Object.assign(window, { equipPhone });

const queryClient = new QueryClient({
  defaultOptions: { queries: { refetchInterval: 1000, retry: false } },
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    <Page />
  </QueryClientProvider>,
);
