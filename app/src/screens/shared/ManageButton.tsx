import type { ReactElement } from 'react';
import { Button } from '../../components/atoms';
import { InlineError } from '../../components/molecules';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';

export function ManageButton(): ReactElement {
  const { billing } = useServices();
  const openStore = useAsyncAction(() => billing.openManageSubscriptions());
  return (
    <>
      <Button
        label="Manage subscription"
        variant="neutral"
        trailingIcon="external"
        onPress={() => openStore.run()}
      />
      {openStore.error && <InlineError message={openStore.error.message} />}
    </>
  );
}
