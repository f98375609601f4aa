import type { ProfileUpdate } from '@droplight/core/contract/profile';
import { getDisplayNameError } from '@droplight/core/rules/inputs';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, Card } from '../../../components/atoms';
import { Dialog, useNotice } from '../../../components/organisms';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetProfileQuery } from '../../../store/api/accountApi';
import { changeSettings } from '../../../store/api/settingsApi';
import { useAppDispatch } from '../../../store/hooks';
import { DisplayNameField } from '../../shared/profileFields/DisplayNameField';
import { RoleField } from '../../shared/profileFields/RoleField';
import { SettingsLayout } from '../shared/SettingsLayout';

export function ProfileDetailsScreen({
  navigation,
}: ScreenProps<'ProfileDetails'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const { data: profile } = useGetProfileQuery();
  const [isSaved, setIsSaved] = useState(false);
  const [changes, setChanges] = useState<Pick<ProfileUpdate, 'displayName' | 'role'>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const draft = profile && { ...profile, ...changes };
  const nameError = getDisplayNameError(draft?.displayName ?? '');
  const hasChanges = draft?.displayName !== profile?.displayName || draft?.role !== profile?.role;

  async function saveChanges(): Promise<void> {
    setHasSubmitted(true);
    if (nameError) return;
    if (hasChanges) await dispatch(changeSettings(changes));
    showNotice({ kind: 'success', message: 'Profile saved.' });
    setIsSaved(true);
  }

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (!draft) return null;

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  const footer = <Button label="Save" onPress={() => void saveChanges()} />;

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
