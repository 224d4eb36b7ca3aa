import { createContext, use, type ComponentType, type ReactNode } from 'react';
import type { ContentApi } from '@/lib/api/contentApi';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

export interface VideoPlayerProps {
  videoId: string;
  width: number;
  height: number;
  onReady: () => void;
  onError: () => void;
}

/** The app's external dependencies. Each entry point supplies its own implementations. */
export interface Services {
  contentApi: ContentApi;
  storage: KeyValueStorage;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

const ServicesContext = createContext<Services | null>(null);

interface Props {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: Props) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside a ServicesProvider');
  return services;
}
