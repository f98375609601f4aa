import type { Match } from '@droplight/core/contract/matches';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../../components/atoms';
import { InlineError } from '../../../components/molecules';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCreateMatchCodeMutation, useFindMatchMutation } from '../../../store/api/matchesApi';
import { selectIsOnline } from '../../../store/connectionSlice';
import { useAppSelector } from '../../../store/hooks';

interface NewMatchButtonProps extends Omit<ButtonProps, 'onPress'> {
  mode: Match['mode'];
  areaCode?: Match['areaCode'];
}

/** Starts a search or creates a code. `useMatchNavigation` then opens the lobby. */
export function NewMatchButton({
  mode,
  areaCode = null,
  label,
  ...buttonProps
}: NewMatchButtonProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const [findMatch] = useFindMatchMutation();
  const [createMatchCode] = useCreateMatchCodeMutation();
  const action = useAsyncAction(() =>
    (mode === 'ranked' ? findMatch() : createMatchCode(areaCode)).unwrap(),
  );
  return (
    <>
      {action.error && <InlineError message={action.error.message} />}
      <Button
        {...buttonProps}
        label={action.canRetry ? 'Retry' : label}
        isDisabled={!isOnline}
        isLoading={action.isPending}
        onPress={action.run}
      />
    </>
  );
}
