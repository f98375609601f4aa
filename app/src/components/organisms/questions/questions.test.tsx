import { render, screen } from '@testing-library/react-native';
import { AnswerExplanation } from './AnswerExplanation';
import { QuestionStem } from './QuestionStem';

test("each technician's claim is its own paragraph", () => {
  const stem =
    'A pedal sinks. Technician A says it is air. Technician B says it is a leak. Who is right?';
  render(<QuestionStem question={{ stem }} />);
  expect(screen.getByText('Technician A says it is air.')).toBeOnTheScreen();
  expect(screen.getByText('Technician B says it is a leak.')).toBeOnTheScreen();
});

test('EXCEPT is underlined', () => {
  render(<QuestionStem question={{ stem: 'All of these cause a pull EXCEPT:' }} />);
  expect(screen.getByText('EXCEPT')).toHaveStyle({ textDecorationLine: 'underline' });
});

test('an explanation omits missing notes and a missing takeaway', () => {
  const question = {
    correctIndex: 0,
    explanation: 'Fluid passes the cups.',
    optionNotes: [null, null, null, null],
  };
  render(<AnswerExplanation question={question} chosenIndex={1} />);
  expect(screen.getByText('Fluid passes the cups.')).toBeOnTheScreen();
  expect(screen.queryByText(/Why not|The other options|Takeaway/)).toBeNull();
});
