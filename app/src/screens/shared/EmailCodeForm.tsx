import {
  EMAIL_CODE_LENGTH,
  getPasswordError,
  MIN_PASSWORD_LENGTH,
} from '@droplight/core/rules/inputs';
import { useState, type ReactElement } from 'react';
import { Button, Column } from '../../components/atoms';
import { CodeField, InlineError, PasswordField } from '../../components/molecules';
import { useNotice } from '../../components/organisms';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  useRequestEmailCodeMutation,
  useSetPasswordMutation,
  useVerifyEmailCodeMutation,
} from '../../store/api/accountApi';
import { useAppDispatch } from '../../store/hooks';
import { signInWithTokens } from '../../store/session/sessionThunks';

interface EmailCodeFormProps {
  /** The address to which a code was already sent. */
  email: string;
  purpose: 'signIn' | 'setPassword';
  onDone?: () => void;
}

export function EmailCodeForm({ email, purpose, onDone }: EmailCodeFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const [requestEmailCode] = useRequestEmailCodeMutation();
  const [verifyEmailCode] = useVerifyEmailCodeMutation();
  const [savePassword] = useSetPasswordMutation();
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const setsPassword = purpose === 'setPassword';

  const submit = useAsyncAction(async (enteredCode: string) => {
    setHasSubmitted(true);
    if (enteredCode.length < EMAIL_CODE_LENGTH || (setsPassword && getPasswordError(password)))
      return;
    const request = { email, code: enteredCode };
    const tokens = await (
      setsPassword ? savePassword({ ...request, password }) : verifyEmailCode(request)
    ).unwrap();
    await dispatch(signInWithTokens(tokens));
    if (setsPassword) showNotice({ kind: 'success', message: 'Password saved.' });
    onDone?.();
  });

  function handleCodeChange(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setHasSubmitted(false);
    submit.clearError();
    if (!setsPassword && digits.length === EMAIL_CODE_LENGTH) submit.run(digits);
  }

  const resend = useAsyncAction(async () => {
    await requestEmailCode({ email }).unwrap();
    handleCodeChange('');
    showNotice({ kind: 'success', message: 'A new code is on its way.' });
  });

  const isCodeIncomplete = hasSubmitted && code.length < EMAIL_CODE_LENGTH;
  const submitLabel = setsPassword ? 'Save password' : 'Continue';
  return (
    <Column gap={16}>
      <CodeField
        label="Six-digit code"
        length={EMAIL_CODE_LENGTH}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={handleCodeChange}
        error={isCodeIncomplete ? 'Enter all six digits.' : submit.error?.message}
      />
      {setsPassword && (
        <PasswordField
          label="New password"
          isCapsule
          autoComplete="new-password"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={() => submit.run(code)}
          hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few words work well.`}
          error={hasSubmitted ? getPasswordError(password) : null}
        />
      )}
      <Button
        label={submit.canRetry ? 'Retry' : submitLabel}
        variant="strong"
        shape="capsule"
        isLoading={submit.isPending}
        onPress={() => submit.run(code)}
      />
      <Button
        label="Send a new code"
        variant="link"
        isLoading={resend.isPending}
        onPress={() => resend.run()}
      />
      {resend.error && <InlineError message={resend.error.message} />}
    </Column>
  );
}
