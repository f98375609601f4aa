import { useState, type ReactElement } from 'react';
import { Button, Card, Divider } from '../../../components/atoms';
import { InlineError, MessageStrip, PageHeading } from '../../../components/molecules';
import { Dialog, useNotice } from '../../../components/organisms';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { toRequestError } from '../../../services/requestError';
import { deleteAccount } from '../../../store/api/settingsApi';
import { useAppDispatch } from '../../../store/hooks';
import { ManageButton } from '../../shared/ManageButton';
import { FactRow } from '../shared/FactRow';
import { SettingsLayout } from '../shared/SettingsLayout';

export function AccountDeletionScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const deletion = useAsyncAction(async () => {
    setIsDialogOpen(false);
    try {
      await dispatch(deleteAccount());
      showNotice({ kind: 'success', message: 'Your account is deleted.' });
    } catch (error) {
      // A 401 returns to Welcome, where `deletion.error` cannot be shown.
      if (toRequestError(error).status !== 401) throw error;
      showNotice({
        kind: 'error',
        message: 'You were signed out before we could confirm the deletion.',
      });
    }
  });

  const footer = (
    <>
      {deletion.error && <InlineError message={deletion.error.message} />}
      <Button
        label="Delete my account"
        variant="danger"
        icon="trash"
        isLoading={deletion.isPending}
        onPress={() => setIsDialogOpen(true)}
      />
    </>
  );
  return (
    <SettingsLayout title="Delete account" footer={footer}>
      <PageHeading title="This is permanent" subtitle="It happens at once and can't be undone." />
      <MessageStrip
        tone="warning"
        icon="alert"
        message="If you pay for Pro, cancel it first. The store keeps charging you after your account is deleted."
      >
        <ManageButton />
      </MessageStrip>
      <Card>
        <FactRow
          icon="user"
          tone="danger"
          title="Your profile is erased"
          detail="Your name, email, sign-in and plan. Every device is signed out."
        />
        <Divider />
        <FactRow
          icon="chart"
          tone="danger"
          title="Your progress is erased"
          detail="Tests, cards, cases, streak, achievements and rating."
        />
        <Divider />
        <FactRow
          icon="users"
          title="Past matches stay, without you"
          detail="Your opponents keep their results. Nothing in them names you."
        />
      </Card>
      {isDialogOpen && (
        <Dialog
          icon="trash"
          tone="danger"
          title="Delete your account?"
          message="There is no way to get it back."
          actions={[{ label: 'Delete for good', variant: 'danger', onPress: () => deletion.run() }]}
          dismissLabel="Keep my account"
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </SettingsLayout>
  );
}
