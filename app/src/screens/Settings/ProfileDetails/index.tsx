import type { ProfileUpdate } from '@droplight/core/contract/profile';
import { getDisplayNameError } from '@droplight/core/rules/inputs';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, Card } from '../../../components/atoms';
import { InlineError } from '../../../components/molecules';
import { Dialog, useNotice } from '../../../components/organisms';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetProfileQuery, useUpdateProfileMutation } from '../../../store/api/accountApi';
import { DisplayNameField } from '../../shared/profileFields/DisplayNameField';
import { RoleField } from '../../shared/profileFields/RoleField';
import { SettingsLayout } from '../shared/SettingsLayout';

export function ProfileDetailsScreen({
  navigation,
}: ScreenProps<'ProfileDetails'>): ReactElement | null {
  const showNotice = useNotice();
  const { data: profile } = useGetProfileQuery();
  const [updateProfile, { isSuccess: isSaved }] = useUpdateProfileMutation();
  const [changes, setChanges] = useState<Pick<ProfileUpdate, 'displayName' | 'role'>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const draft = profile && { ...profile, ...changes };
  const nameError = getDisplayNameError(draft?.displayName ?? '');
  const hasChanges = draft?.displayName !== profile?.displayName || draft?.role !== profile?.role;

  const save = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (nameError) return;
    await updateProfile(changes).unwrap();
    showNotice({ kind: 'success', message: 'Profile saved.' });
  });

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (!draft) return null;

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  const footer = (
    <>
      {save.error && <InlineError message={save.error.message} />}
      <Button
        label={save.canRetry ? 'Retry' : 'Save'}
        isLoading={save.isPending}
        onPress={() => save.run()}
      />
    </>
  );
  return (
    <SettingsLayout title="Profile" footer={footer}>
      <Card gap={20}>
        <DisplayNameField
          value={draft.displayName}
          error={hasSubmitted ? nameError : null}
          onChange={(displayName) => setChanges({ ...changes, displayName })}
        />
        <RoleField value={draft.role} onChange={(role) => setChanges({ ...changes, role })} />
      </Card>
      {blockedAction && (
        <Dialog
          icon="edit"
          tone="warning"
          title="Discard your changes?"
          actions={[
            {
              label: 'Discard',
              variant: 'danger',
              onPress: () => discardChanges(blockedAction),
            },
          ]}
          dismissLabel="Keep editing"
          onClose={() => setBlockedAction(null)}
        />
      )}
    </SettingsLayout>
  );
}
