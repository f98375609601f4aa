import type { ReactElement } from 'react';
import { Button, Row } from '../../../../components/atoms';

interface RunnerControlsProps {
  currentIndex: number;
  questionCount: number;
  isComplete: boolean;
  onNavigate: (index: number) => void;
  /** Present while the current answer can be checked. */
  onCheck?: () => void;
  onSubmit: () => void;
}

export function RunnerControls({
  currentIndex,
  questionCount,
  isComplete,
  onNavigate,
  onCheck,
  onSubmit,
}: RunnerControlsProps): ReactElement {
  const isLastQuestion = currentIndex === questionCount - 1;
  const isSubmitPrimary = isComplete || isLastQuestion;
  return (
    <>
      {onCheck && (
        <Button label="Check answer" variant="soft" shape="pill" icon="check" onPress={onCheck} />
      )}
      <Row gap={8}>
        <Button
          label="Prev"
          aria-label="Previous"
          variant="outline"
          shape="pill"
          icon="chevronLeft"
          isFlexible
          isDisabled={currentIndex === 0}
          onPress={() => onNavigate(currentIndex - 1)}
        />
        <Button
          label="Submit"
          variant={isSubmitPrimary ? 'primary' : 'neutral'}
          shape="pill"
          isFlexible
          onPress={onSubmit}
        />
        <Button
          label="Next"
          variant={isSubmitPrimary ? 'outline' : 'primary'}
          shape="pill"
          trailingIcon="chevronRight"
          isFlexible
          isDisabled={isLastQuestion}
          onPress={() => onNavigate(currentIndex + 1)}
        />
      </Row>
    </>
  );
}
