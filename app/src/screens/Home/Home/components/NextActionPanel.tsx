import type { AreaCode } from '@droplight/core/rules/areas';
import { MAX_TARGETED_LENGTH, WARMUP_LENGTH } from '@droplight/core/rules/questionSelection';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import {
  AppText,
  Button,
  Column,
  GhostBlock,
  IconTile,
  Row,
  type IconName,
} from '../../../../components/atoms';
import { formatAttemptTitle } from '../../../../formatting/attempts';
import { useAreas } from '../../../../hooks/useAreas';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { MIN_TOUCH_TARGET, type ToneName } from '../../../../theme';
import { useTestLauncher } from '../../../shared/tests/useTestLauncher';
import { useNextAction } from '../hooks/useNextAction';

interface ActionContent {
  icon: IconName;
  tone: ToneName;
  title: string;
  detail: string;
  buttonLabel: string;
  onPress: () => void;
}

function useActionContent(targetAreas: AreaCode[]): ActionContent | null {
  const navigation = useStackNavigation();
  const { resumeAttempt, startPractice } = useTestLauncher();
  const areas = useAreas();
  const action = useNextAction(targetAreas);
  if (!action) return null;

  switch (action.type) {
    case 'resume':
      return {
        icon: action.test.deadlineAt ? 'clock' : 'play',
        tone: action.test.areaCode,
        title: `Finish your ${formatAttemptTitle(action.test)}`,
        detail: action.test.deadlineAt ? 'Its clock is running.' : 'Your answers are saved.',
        buttonLabel: 'Pick up where I left off',
        onPress: () => resumeAttempt(action.test.id),
      };
    case 'due_cards':
      return {
        icon: 'cards',
        tone: 'A4',
        title: `${formatCount(action.cardCount, 'card is', 'cards are')} due`,
        detail: 'A quick review now makes it stick.',
        buttonLabel: 'Review due cards',
        onPress: () => navigation.navigate('FlashcardDeck', {}),
      };
    case 'misses':
      return {
        icon: action.areaCode,
        tone: action.areaCode,
        title: `${formatCount(action.missedCount, 'miss', 'misses')} to fix in ${action.areaCode}`,
        detail: `Up to ${MAX_TARGETED_LENGTH} at a time, no timer.`,
        buttonLabel: 'Work on my misses',
        onPress: () => startPractice(action.areaCode, { type: 'missed' }),
      };
    case 'weak_focus_area':
      return {
        icon: action.areaCode,
        tone: action.areaCode,
        title: action.name,
        detail: `Your weakest spot in ${action.areaCode}.`,
        buttonLabel: 'Start a focus test',
        onPress: () =>
          startPractice(action.areaCode, { type: 'focus_area', focusAreaId: action.focusAreaId }),
      };
    case 'warmup':
      return {
        icon: action.areaCode,
        tone: action.areaCode,
        title: areas.find(({ code }) => code === action.areaCode)?.name ?? action.areaCode,
        detail: `${action.areaCode} · ${WARMUP_LENGTH} questions, no timer.`,
        buttonLabel: 'Start a warm-up',
        onPress: () => startPractice(action.areaCode, null),
      };
  }
}

function LoadingPanel(): ReactElement {
  return (
    <Column aria-hidden gap={14}>
      <Row gap={12}>
        <GhostBlock width={52} height={52} />
        <Column isFlexible gap={8}>
          <GhostBlock width="55%" />
          <GhostBlock width="90%" height={16} />
          <GhostBlock width="70%" />
        </Column>
      </Row>
      <GhostBlock height={MIN_TOUCH_TARGET} />
    </Column>
  );
}

export function NextActionPanel({ targetAreas }: { targetAreas: AreaCode[] }): ReactElement {
  const content = useActionContent(targetAreas);
  if (!content) return <LoadingPanel />;

  const { icon, tone, title, detail, buttonLabel, onPress } = content;
  return (
    <Column gap={14}>
      <Row gap={12}>
        <IconTile icon={icon} tone={tone} size={52} />
        <Column isFlexible gap={1}>
          <AppText variant="label" color="link">
            Next five minutes
          </AppText>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption">{detail}</AppText>
        </Column>
      </Row>
      <Button label={buttonLabel} trailingIcon="arrowRight" onPress={onPress} />
    </Column>
  );
}
