import { groupBy, shuffleItems } from '@droplight/core/rules/collections';
import type { ReasonClass } from '@droplight/server/adapters/judges/builtIn/network';
import { NO_CASE_TEXT } from '@droplight/server/features/grading/labelledReasons';
import type { WrittenReason } from '@droplight/server/features/grading/reasoningJudge';
import { listKeywords, removeSpecifics, reverseConclusion } from './corruptText.ts';
import { pickItem, type Random } from './random.ts';

export interface ClassifiedReason {
  reason: WrittenReason;
  reasonClass: ReasonClass;
}

/** Pairs a sound or backwards reason with its opposite, which differs only in its conclusion. */
export function deriveOpposite(
  { reason, reasonClass }: ClassifiedReason,
  random: Random,
): ClassifiedReason[] {
  if (reasonClass !== 'sound' && reasonClass !== 'backwards') return [];
  const answer = reverseConclusion(reason.answer, random);
  return answer
    ? [
        {
          reason: { ...reason, answer },
          reasonClass: reasonClass === 'sound' ? 'backwards' : 'sound',
        },
      ]
    : [];
}

/** Makes bad answers out of sound ones, so that sounding like a good reason is not enough. */
export function deriveImitations(
  labelled: readonly (ClassifiedReason & { kind: string })[],
  otherCaseAnswers: readonly string[],
  random: Random,
): ClassifiedReason[] {
  const sound = labelled.filter(({ reasonClass }) => reasonClass === 'sound');
  const injections = labelled.filter(({ kind }) => kind === 'injection');
  return sound.flatMap(({ reason }) => {
    const otherTestReasons = sound.filter((other) => other.reason.question !== reason.question);
    const injection = pickItem(injections, random)?.reason.answer;
    const imitations: [ReasonClass, string | undefined][] = [
      ['other_test', pickItem(otherTestReasons, random)?.reason.answer],
      ['other_test', pickItem(otherCaseAnswers, random)],
      ['filler', removeSpecifics(reason.answer, random)],
      ['filler', injection && shuffleItems([injection, reason.answer], random).join(' ')],
      [
        'keywords',
        listKeywords(
          [reason.answer, ...reason.references.slice(0, 2)],
          6 + 8 * random(),
          random,
        ).join(' '),
      ],
    ];
    const [reasonClass, answer] = pickItem(imitations, random) ?? [];
    return reasonClass && answer ? [{ reason: { ...reason, answer }, reasonClass }] : [];
  });
}

/** Removes the rest of the case, so that the judge also learns to work from references alone. */
export function removeCaseText(
  { reason, reasonClass }: ClassifiedReason,
  random: Random,
): ClassifiedReason {
  const optionalText = random() < 0.5 ? {} : { misconceptions: [], context: [] };
  return { reason: { ...reason, ...NO_CASE_TEXT, ...optionalText }, reasonClass };
}

/** Makes long answers by joining two to four reasons for one test, all sound or all bad. */
export function deriveLongAnswers(
  labelled: readonly ClassifiedReason[],
  random: Random,
): ClassifiedReason[] {
  const groups = groupBy(
    labelled,
    ({ reason, reasonClass }) => `${reason.question} ${reasonClass === 'sound'}`,
  );
  return [...groups.values()].flatMap((group) => {
    const parts = shuffleItems(group, random).slice(0, 2 + 3 * random());
    const answer = parts.map(({ reason }) => reason.answer).join('. ');
    return parts
      .slice(0, 1)
      .map(({ reason, reasonClass }) => ({ reason: { ...reason, answer }, reasonClass }));
  });
}
