import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { clearRecentSearches, useRecentSearches } from '@/features/history/recentSearchStore';

interface Props {
  onSelect: (query: string) => void;
}

export function RecentSearches({ onSelect }: Props) {
  const searches = useRecentSearches();
  if (searches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="Find any lesson."
        description="Type a name or a topic, such as “bubble”, “graph” or “recursion”."
      />
    );
  }
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="smallStrong" color="textMuted" style={styles.label}>
          Recent searches
        </Text>
        <TextButton
          label="Clear"
          accessibilityLabel="Clear recent searches"
          onPress={clearRecentSearches}
        />
      </View>
      <Card>
        {searches.map(({ query }, searchIndex) => (
          <Fragment key={query}>
            {searchIndex > 0 && <Separator />}
            <PressableRow aria-label={`Search for ${query}`} onPress={() => onSelect(query)}>
              <Icon name="clock" size={18} color="textMuted" />
              <Text numberOfLines={1} style={styles.label}>
                {query}
              </Text>
              <Icon name="arrow-up-left" size={18} color="textMuted" />
            </PressableRow>
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
