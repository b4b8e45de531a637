import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect } from 'react';

import { type AppServices, startAppServices } from './app-services';

export const AppServicesContext = createContext<AppServices | null>(null);

type Props = { services: AppServices; children: ReactNode };

export function AppServicesProvider({ services, children }: Props) {
  useEffect(() => startAppServices(services), [services]);

  return (
    <AppServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </AppServicesContext>
  );
}
