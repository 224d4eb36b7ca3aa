import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { presentToast } from '@/components/ui/toastStore';
import { resetSearch } from '@/features/search/searchStore';
import { clearPersonalData } from '../clearPersonalData';
import { STORAGE_USAGE_QUERY_KEY } from '../hooks/useStorageUsage';
import { SettingsRow } from './SettingsRow';

export function ClearDataSetting() {
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);

  const { mutate: clearData, isPending } = useMutation({
    // Cached thumbnails show which lessons were opened.
    mutationFn: () => Promise.all([clearPersonalData(), Image.clearMemoryCache()]),
    networkMode: 'always',
    onMutate: resetSearch,
    onSuccess: () => presentToast({ message: 'Personal data cleared', icon: 'check' }),
    onError: () =>
      presentToast({ message: "Couldn't clear everything. Try again.", icon: 'alert-circle' }),
    onSettled: () => {
      setIsConfirming(false);
      void queryClient.invalidateQueries({ queryKey: STORAGE_USAGE_QUERY_KEY });
    },
  });

  return (
    <Card>
      <SettingsRow
        icon="trash-2"
        label="Clear personal data"
        color="error"
        onPress={() => setIsConfirming(true)}
      />
      <Sheet isOpen={isConfirming} onClose={() => setIsConfirming(false)}>
        <IconTile icon="trash-2" tone="error" />
        <Text role="heading" variant="heading">
          Clear personal data?
        </Text>
        <Text color="textMuted">
          This deletes your bookmarks, notes, progress, history and recent searches. Your lessons
          stay.
        </Text>
        <Button label="Confirm" variant="danger" disabled={isPending} onPress={() => clearData()} />
        <Button label="Cancel" variant="secondary" onPress={() => setIsConfirming(false)} />
      </Sheet>
    </Card>
  );
}
