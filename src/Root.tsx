import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { ServicesProvider, type Services } from '@/context/ServicesContext';

// The splash screen stays until the stored theme is known, so the wrong theme never shows.
void preventAutoHideAsync();

interface Props {
  services: Services;
}

export function Root({ services }: Props) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesProvider>
  );
}
