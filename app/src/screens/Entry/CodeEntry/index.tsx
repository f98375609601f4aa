import type { ReactElement } from 'react';
import { AppText } from '../../../components/atoms';
import { EntryLayout } from '../../../components/templates';
import type { ScreenProps } from '../../../navigation/routes';
import { EmailCodeForm } from '../../shared/EmailCodeForm';

export function CodeEntryScreen({ navigation, route }: ScreenProps<'CodeEntry'>): ReactElement {
  const { email, purpose } = route.params;
  const subtitle = (
    <>
      We sent a code to <AppText variant="strong">{email}</AppText>. It works for 10 minutes.
    </>
  );
  return (
    <EntryLayout
      title={purpose === 'signIn' ? 'Check your email' : 'Set a password'}
      subtitle={subtitle}
      onBack={navigation.goBack}
    >
      <EmailCodeForm email={email} purpose={purpose} />
    </EntryLayout>
  );
}
