import { getEmailError, normalizeEmail } from '@droplight/core/rules/inputs';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../../components/atoms';
import {
  InlineError,
  PasswordField,
  SegmentedSwitch,
  TextField,
} from '../../../components/molecules';
import { EntryLayout } from '../../../components/templates';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ScreenProps } from '../../../navigation/routes';
import {
  useRequestEmailCodeMutation,
  useVerifyPasswordMutation,
} from '../../../store/api/accountApi';
import { useAppDispatch } from '../../../store/hooks';
import { signInWithTokens } from '../../../store/session/sessionThunks';
import { ProviderButtons } from './components/ProviderButtons';

const METHODS = [
  { value: 'code', label: 'Email code' },
  { value: 'password', label: 'Password' },
] as const;

type Intent = 'code' | 'password' | 'setPassword';

export function EmailEntryScreen({ navigation, route }: ScreenProps<'EmailEntry'>): ReactElement {
  const dispatch = useAppDispatch();
  const [requestEmailCode] = useRequestEmailCodeMutation();
  const [verifyPassword] = useVerifyPasswordMutation();
  const passwordRef = useRef<TextInput>(null);
  const [method, setMethod] = useState(route.params.method);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [submittedIntent, setSubmittedIntent] = useState<Intent | null>(null);

  const submit = useAsyncAction(async (intent: Intent) => {
    setSubmittedIntent(intent);
    if (getEmailError(email)) return;
    if (intent === 'password') {
      if (password)
        await dispatch(signInWithTokens(await verifyPassword({ email, password }).unwrap()));
      return;
    }
    await requestEmailCode({ email }).unwrap();
    navigation.navigate('CodeEntry', {
      email: normalizeEmail(email),
      purpose: intent === 'code' ? 'signIn' : 'setPassword',
    });
  });

  function handleMethodChange(nextMethod: typeof method): void {
    setMethod(nextMethod);
    setSubmittedIntent(null);
    submit.clearError();
  }

  const usesPassword = method === 'password';
  const submitLabel = usesPassword ? 'Sign in' : 'Send me a code';
  return (
    <EntryLayout
      title={route.params.method === 'code' ? 'Get started' : 'Welcome back'}
      subtitle={
        usesPassword
          ? 'Never set a password? Use an email code.'
          : 'A code signs you in or creates your account.'
      }
      onBack={navigation.goBack}
    >
      <SegmentedSwitch
        label="Sign-in method"
        segments={METHODS}
        value={method}
        onChange={handleMethodChange}
      />
      <TextField
        label="Email"
        icon="mail"
        isCapsule
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={usesPassword ? 'next' : 'send'}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={() => (usesPassword ? passwordRef.current?.focus() : submit.run('code'))}
        error={submittedIntent && getEmailError(email)}
      />
      {usesPassword && (
        <PasswordField
          ref={passwordRef}
          label="Password"
          isCapsule
          autoComplete="current-password"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={() => submit.run('password')}
          error={submittedIntent === 'password' && !password ? 'Enter your password.' : null}
        />
      )}
      {submit.error && <InlineError message={submit.error.message} />}
      <Button
        label={submit.canRetry && submittedIntent === method ? 'Retry' : submitLabel}
        variant="strong"
        shape="capsule"
        isLoading={submit.isPending}
        onPress={() => submit.run(method)}
      />
      {usesPassword && (
        <Button
          label="Set or reset my password"
          variant="link"
          onPress={() => submit.run('setPassword')}
        />
      )}
      <ProviderButtons />
    </EntryLayout>
  );
}
