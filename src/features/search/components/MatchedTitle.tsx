import { Text } from '@/components/ui/Text';
import { splitTitleByMatch } from '../splitTitleByMatch';

interface Props {
  title: string;
  query: string;
}

export function MatchedTitle({ title, query }: Props) {
  return splitTitleByMatch(title, query).map(({ text, isMatch }, segmentIndex) =>
    isMatch ? (
      <Text key={segmentIndex} variant="bodyStrong" color="accentText">
        {text}
      </Text>
    ) : (
      text
    )
  );
}
