import { Fragment, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { ViewSwitch } from '@/features/preferences/components/ViewSwitch';
import { LESSON_VIEWS, VIEW_LABELS } from '@/features/preferences/lessonViews';
import { usePreference, type LessonView } from '@/features/preferences/preferencesStore';
import { alignLines } from '@/lib/pseudocode/alignment/alignLines';
import { useStepperLayout } from '../hooks/useStepperLayout';
import { CodePane } from './CodePane';

const UNLINKED_LABEL = 'No matching line';

interface Props {
  sources: Record<LessonView, string>;
  algorithmLineNumber: number;
}

export function CodePanes({ sources, algorithmLineNumber }: Props) {
  const { colors } = useTheme();
  const { showsBothPanes } = useStepperLayout();
  const [selectedView, setSelectedView] = useState(usePreference('preferredView'));
  const links = useMemo(() => alignLines(sources.algorithm, sources.python), [sources]);
  const activeLineNumbers = {
    algorithm: algorithmLineNumber,
    python: links.find(link => link.algorithmLineNumber === algorithmLineNumber)?.pythonLineNumber,
  };

  const renderPane = (view: LessonView) => (
    <CodePane
      key={view}
      view={view}
      source={sources[view]}
      activeLineNumber={activeLineNumbers[view]}
    />
  );

  if (!showsBothPanes) {
    return (
      <Card style={{ backgroundColor: colors.codeBackground }}>
        <View style={{ backgroundColor: colors.surfaceMuted }}>
          <ViewSwitch view={selectedView} onChange={setSelectedView} />
        </View>
        {renderPane(selectedView)}
        {activeLineNumbers[selectedView] === undefined && (
          <View style={styles.floatingBadge}>
            <Badge label={UNLINKED_LABEL} />
          </View>
        )}
      </Card>
    );
  }
  return (
    <Card style={{ backgroundColor: colors.codeBackground }}>
      {LESSON_VIEWS.map((view, viewIndex) => (
        <Fragment key={view}>
          {viewIndex > 0 && <Separator />}
          <View style={[styles.header, { backgroundColor: colors.codeHeader }]}>
            <Text variant="captionStrong" color="textMuted">
              {VIEW_LABELS[view]}
            </Text>
            {activeLineNumbers[view] === undefined && (
              <Text variant="caption" color="textMuted">
                {UNLINKED_LABEL}{' '}
              </Text>
            )}
          </View>
          <Separator />
          {renderPane(view)}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  floatingBadge: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
