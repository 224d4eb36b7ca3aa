import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { CodeListing } from '@/components/code/CodeListing';
import { Card } from '@/components/ui/Card';
import { CrossFadeLayer } from '@/components/ui/CrossFadeLayer';
import { Separator } from '@/components/ui/Separator';
import { useTheme } from '@/context/ThemeContext';
import { LESSON_VIEWS, VIEW_LANGUAGES } from '@/features/preferences/lessonViews';
import { usePreference, type LessonView } from '@/features/preferences/preferencesStore';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { highlightLines } from '@/lib/syntax/highlightLines';
import type { ViewAnalysis } from '../analyzeProgram';
import { describeCounterpart } from '../describeCounterpart';
import { CodePanelHeader } from './CodePanelHeader';
import { CounterpartLine } from './CounterpartLine';
import { OutputFooter } from './OutputFooter';

const OTHER_VIEW: Record<LessonView, LessonView> = { algorithm: 'python', python: 'algorithm' };

interface Props {
  lessonId: string;
  sources: Record<LessonView, string>;
  /** Null for pseudocode that cannot run, which has no output or line links. */
  analysis: Record<LessonView, ViewAnalysis> | null;
  view: LessonView;
}

export function CodePanel({ lessonId, sources, analysis, view: activeView }: Props) {
  const { colors } = useTheme();
  const fontSize = usePreference('codeFontSize');
  const [selectedLineNumbers, setSelectedLineNumbers] = useState<
    Partial<Record<LessonView, number>>
  >({});
  const lines = useMemo(
    () => ({
      algorithm: highlightLines(sources.algorithm, VIEW_LANGUAGES.algorithm),
      python: highlightLines(sources.python, VIEW_LANGUAGES.python),
    }),
    [sources]
  );

  /** Selects the line with its counterpart, so the selection carries over to the other view. */
  const toggleLine = (view: LessonView, lineNumber: number) => {
    const counterpart = analysis?.[view].counterpartLineNumbers.get(lineNumber);
    setSelectedLineNumbers(selection =>
      selection[view] === lineNumber ? {} : { [view]: lineNumber, [OTHER_VIEW[view]]: counterpart }
    );
  };

  const getCounterpart = (view: LessonView) => {
    if (selectedLineNumbers[view] === undefined) return undefined;
    const otherView = OTHER_VIEW[view];
    return describeCounterpart(otherView, lines[otherView], selectedLineNumbers[otherView]);
  };

  useAnnouncement(getCounterpart(activeView)?.announcement);

  const renderView = (view: LessonView) => {
    const counterpart = getCounterpart(view);
    const outputPreview = analysis?.[view].outputPreview;
    return (
      <View testID={`${view}-view`}>
        <CodeListing
          lines={lines[view]}
          fontSize={fontSize}
          selectedLineNumber={selectedLineNumbers[view]}
          onPressLine={analysis ? lineNumber => toggleLine(view, lineNumber) : undefined}
          annotation={
            counterpart && <CounterpartLine counterpart={counterpart} fontSize={fontSize} />
          }
        />
        {outputPreview && <OutputFooter preview={outputPreview} fontSize={fontSize} />}
      </View>
    );
  };
  // Built apart from `activeView`, so that a switch of view re-renders neither listing.
  const contents = { algorithm: renderView('algorithm'), python: renderView('python') };

  return (
    <Card style={{ backgroundColor: colors.codeBackground }}>
      <CodePanelHeader lessonId={lessonId} view={activeView} source={sources[activeView]} />
      <Separator />
      <View>
        {LESSON_VIEWS.map(view => (
          <CrossFadeLayer key={view} isActive={view === activeView}>
            {contents[view]}
          </CrossFadeLayer>
        ))}
      </View>
    </Card>
  );
}
