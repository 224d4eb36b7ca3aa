import Constants from 'expo-constants';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineSpans } from '@/components/markdown/InlineSpans';
import { Card } from '@/components/ui/Card';
import { Logo } from '@/components/ui/Logo';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { parseInline } from '@/lib/markdown/parseInline';

const TOPICS = [
  {
    title: 'What stays on this phone',
    text: 'Your bookmarks, notes, progress, history, searches and settings. The app downloads lessons over an encrypted connection and sends no analytics.',
  },
  {
    title: 'What YouTube receives',
    text: 'Opening a lesson with a video loads its picture from YouTube, which sees your IP address and which video it is. Playing it also connects to Google’s video and advertising servers.',
  },
  {
    title: 'How the lessons are made',
    text: 'The original lessons were written by an AI model, and their programs are checked by running both versions. Output and steps in the app come from running the pseudocode.',
  },
  {
    title: 'Fonts',
    text: 'Open Sauce One, © 2020 The Open Sauce One Authors, and JetBrains Mono, © 2020 The JetBrains Mono Project Authors, are used under the [SIL Open Font License 1.1](https://openfontlicense.org).',
  },
];

export function AboutCard() {
  return (
    <Card>
      <View style={[styles.block, styles.introduction]}>
        <Logo size={44} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">Lockstep {Constants.expoConfig?.version}</Text>
          <Text variant="small" color="textMuted">
            Every algorithm, in pseudocode and in Python. No account. Your notes stay on this phone.
          </Text>
        </View>
      </View>
      {TOPICS.map(({ title, text }) => (
        <Fragment key={title}>
          <Separator />
          <View style={styles.block}>
            <Text variant="smallStrong">{title}</Text>
            <Text variant="small" color="textMuted">
              <InlineSpans nodes={parseInline(text)} variant="small" />
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.xs, padding: SPACING.lg },
  introduction: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
