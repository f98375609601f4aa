import type { QuestionPrompt } from '@droplight/core/contract/questions';
import { parseTechnicianStem } from '@droplight/core/rules/questionFormat';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { createThemedStyles, FONT_FAMILIES, replaceMissingGlyphs } from '../../../theme';
import { AppText, Column } from '../../atoms';
import { FigureView } from '../figures/FigureView';

const KEYWORD_PATTERN = /\b(EXCEPT|LEAST)\b/;

function StemText({ text, speaker }: { text: string; speaker?: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="question">
      {speaker !== undefined && <Text style={styles.speaker}>{speaker} </Text>}
      {replaceMissingGlyphs(text)
        .split(KEYWORD_PATTERN)
        .map((part, index) =>
          KEYWORD_PATTERN.test(part) ? (
            <Text key={index} style={styles.keyword}>
              {part}
            </Text>
          ) : (
            part
          ),
        )}
    </AppText>
  );
}

export function QuestionStem({
  question,
}: {
  question: Pick<QuestionPrompt, 'stem' | 'figure'>;
}): ReactElement {
  const styles = useStyles();
  const technicianStem = parseTechnicianStem(question.stem);
  const introduction = technicianStem?.context ?? question.stem;
  return (
    <Column gap={12}>
      {introduction !== '' && <StemText text={introduction} />}
      {question.figure && <FigureView figure={question.figure} />}
      {technicianStem && (
        <>
          <View style={styles.claim}>
            <StemText speaker="Technician A" text={technicianStem.claimA} />
          </View>
          <View style={styles.claim}>
            <StemText speaker="Technician B" text={technicianStem.claimB} />
          </View>
          <StemText text={technicianStem.closingQuestion} />
        </>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  speaker: { fontFamily: FONT_FAMILIES.extraBold },
  keyword: {
    fontFamily: FONT_FAMILIES.extraBold,
    color: tones.warning.ink,
    backgroundColor: tones.warning.tint,
    textDecorationLine: 'underline',
  },
  claim: { paddingLeft: 12, borderLeftWidth: 3, borderColor: colors.lime },
}));
