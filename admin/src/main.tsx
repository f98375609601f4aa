import './configureZod';
import './styles/index.css';
import { SystemThemeProvider } from '@droplight/app/src/theme/SystemThemeProvider';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { adminQueryClient } from './api/adminQueryClient';
import { router } from './router';
import { followSystemTheme } from './styles/theme';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');

followSystemTheme();
createRoot(rootElement).render(
  <StrictMode>
    <QueryClientProvider client={adminQueryClient}>
      <SystemThemeProvider>
        <RouterProvider router={router} />
      </SystemThemeProvider>
    </QueryClientProvider>
  </StrictMode>,
);
