import { use } from 'react';

import type { AppServices } from '@/providers/app-services';
import { AppServicesContext } from '@/providers/app-services-provider';

export function useServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useServices must be called inside AppServicesProvider.');
  return services;
}
