import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { ServicesProvider, type Services } from '@/context/ServicesContext';

/** Returns a `wrapper` for `renderHook` that provides the data services and a new query client. */
export function createServicesWrapper(dataServices: Omit<Services, 'VideoPlayer'>) {
  const services = { ...dataServices, VideoPlayer: () => null };
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

  return function ServicesWrapper({ children }: PropsWithChildren) {
    return (
      <QueryClientProvider client={queryClient}>
        <ServicesProvider services={services}>{children}</ServicesProvider>
      </QueryClientProvider>
    );
  };
}
