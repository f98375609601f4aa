import { expect, test } from 'vitest';
import { selectNextAction } from './nextAction.ts';

const UNTIMED_TEST = { deadlineAt: null };
const TIMED_TEST = { deadlineAt: '2027-05-10T12:00:00.000Z' };

const createWeakFocusArea = (name, accuracyPct) => ({
  focusAreaId: name,
  name,
  accuracyPct,
  isWeak: true,
});
const createArea = (areaCode, accuracyPct, focusAreas = []) => ({
  areaCode,
  accuracyPct,
  focusAreas,
});

const selectAction = ({ areas = [], ...state }) =>
  selectNextAction({
    openTests: [],
    dueCardCount: 0,
    missedCountByArea: {},
    targetAreas: ['A5', 'A6'],
    areaAccuracies: areas,
    ...state,
  });

test('a new learner gets a warm-up in the first target area', () => {
  expect(selectAction({})).toEqual({ type: 'warmup', areaCode: 'A5' });
});

test('an open test precedes due cards', () => {
  expect(selectAction({ openTests: [UNTIMED_TEST], dueCardCount: 4 }).type).toBe('resume');
});

test('a timed test precedes an untimed one', () => {
  expect(selectAction({ openTests: [UNTIMED_TEST, TIMED_TEST] }).test).toBe(TIMED_TEST);
});

test('due cards precede misses', () => {
  expect(selectAction({ dueCardCount: 4, missedCountByArea: { A5: 2 } })).toEqual({
    type: 'due_cards',
    cardCount: 4,
  });
});

test('misses come from the target area that has the most', () => {
  expect(selectAction({ missedCountByArea: { A1: 9, A5: 2, A6: 3 } })).toEqual({
    type: 'misses',
    areaCode: 'A6',
    missedCount: 3,
  });
});

test('misses precede a weak focus area', () => {
  const areas = [createArea('A5', 40, [createWeakFocusArea('Drums', 40)])];
  expect(selectAction({ areas, missedCountByArea: { A6: 1 } }).type).toBe('misses');
});

test('the weakest focus area within the target areas precedes a warm-up', () => {
  const areas = [
    createArea('A1', 10, [createWeakFocusArea('Block', 10)]),
    createArea('A5', 60, [createWeakFocusArea('Drums', 60)]),
    createArea('A6', 40, [createWeakFocusArea('Lighting', 40)]),
  ];
  expect(selectAction({ areas })).toMatchObject({ type: 'weak_focus_area', name: 'Lighting' });
});

test('a warm-up prefers an unattempted target area', () => {
  const areas = [createArea('A5', 0), createArea('A6', null)];
  expect(selectAction({ areas })).toEqual({ type: 'warmup', areaCode: 'A6' });
});

test('a warm-up otherwise uses the target area with the lowest accuracy', () => {
  const areas = [createArea('A5', 90), createArea('A6', 80)];
  expect(selectAction({ areas })).toEqual({ type: 'warmup', areaCode: 'A6' });
});
