import { MessageScreen } from '@/components/ui/MessageScreen';

export function UnknownLinkScreen() {
  return (
    <MessageScreen
      icon="compass"
      title="This link leads nowhere."
      description="It may be mistyped or out of date."
    />
  );
}
