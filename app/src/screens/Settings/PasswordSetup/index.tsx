import type { ReactElement } from 'react';
import { Button, Card, Divider } from '../../../components/atoms';
import { InlineError, PageHeading } from '../../../components/molecules';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ScreenProps } from '../../../navigation/routes';
import { accountApi, useRequestEmailCodeMutation } from '../../../store/api/accountApi';
import { useAppDispatch } from '../../../store/hooks';
import { EmailCodeForm } from '../../shared/EmailCodeForm';
import { FactRow } from '../shared/FactRow';
import { SettingsLayout } from '../shared/SettingsLayout';

export function PasswordSetupScreen({
  navigation,
  route,
}: ScreenProps<'PasswordSetup'>): ReactElement {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [requestEmailCode, { isSuccess: isCodeSent }] = useRequestEmailCodeMutation();
  const sendCode = useAsyncAction(() => requestEmailCode({ email }).unwrap());

  function handleSaved(): void {
    dispatch(accountApi.util.invalidateTags(['Profile']));
    navigation.popTo('Settings');
  }

  if (isCodeSent) {
    return (
      <SettingsLayout title="Password">
        <Card gap={16}>
          <FactRow
            icon="mail"
            tone="soft"
            title="Check your email"
            detail={`We sent a code to ${email}.`}
          />
          <Divider />
          <EmailCodeForm email={email} purpose="setPassword" onDone={handleSaved} />
        </Card>
      </SettingsLayout>
    );
  }

  const footer = (
    <>
      {sendCode.error && <InlineError message={sendCode.error.message} />}
      <Button
        label="Email me a code"
        isLoading={sendCode.isPending}
        onPress={() => sendCode.run()}
      />
    </>
  );
  return (
    <SettingsLayout title="Password" footer={footer}>
      <PageHeading title="Pick a new password" subtitle="It takes two quick steps." />
      <Card>
        <FactRow
          icon="mail"
          tone="soft"
          title="First, confirm it's you"
          detail={`We'll send a six-digit code to ${email}.`}
        />
        <Divider />
        <FactRow
          icon="lock"
          tone="soft"
          title="Then type the password"
          detail="You stay signed in here. Your other devices are signed out."
        />
      </Card>
    </SettingsLayout>
  );
}
