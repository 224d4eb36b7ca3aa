import { router } from 'expo-router';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props {
  label?: string;
  icon?: IconName;
}

export function BackButton({ label = 'Back', icon = 'chevron-left' }: Props) {
  return (
    <IconButton label={label} onPress={navigateBack}>
      <Icon name={icon} size={22} />
    </IconButton>
  );
}
