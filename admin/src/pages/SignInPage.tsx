import { BrandMark, IconTile } from '@droplight/app/src/components/atoms';
import type { PasswordSignInRequest } from '@droplight/core/contract/auth';
import { AREA_CODES } from '@droplight/core/rules/areas';
import { useMutation } from '@tanstack/react-query';
import type { CSSProperties, ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { requestApi } from '../api/requestApi';
import { FailureBanner } from '../components/Banner';
import { ActionButton } from '../components/buttons';

function AreaOrbit(): ReactElement {
  return (
    <div className="orbit" aria-hidden>
      <div className="orbit-center">
        <BrandMark size={128} variant="onLime" />
      </div>
      {AREA_CODES.map((code, index) => (
        <div
          key={code}
          className="orbit-item"
          style={{ '--angle': `${index / AREA_CODES.length}turn` } as CSSProperties}
        >
          <IconTile icon={code} tone={code} size={52} />
        </div>
      ))}
    </div>
  );
}

export function SignInPage(): ReactElement {
  const { register, handleSubmit } = useForm<PasswordSignInRequest>();
  const signIn = useMutation({
    mutationFn: (credentials: PasswordSignInRequest) => requestApi('POST', '/session', credentials),
  });
  return (
    <main className="sign-in">
      <AreaOrbit />
      <form className="stack" onSubmit={handleSubmit((credentials) => signIn.mutate(credentials))}>
        <header>
          <p className="eyebrow">Droplight editors</p>
          <h1>Sign in</h1>
        </header>
        <label className="field">
          <span className="field-label">Email</span>
          <input type="email" autoComplete="username" autoFocus required {...register('email')} />
        </label>
        <label className="field">
          <span className="field-label">Password</span>
          <input
            type="password"
            autoComplete="current-password"
            required
            {...register('password')}
          />
        </label>
        <FailureBanner error={signIn.error} />
        <ActionButton type="submit" variant="strong" isBusy={signIn.isPending}>
          Sign in
        </ActionButton>
        <p className="caption">
          A learner account does not work here. For an account or a new password, ask whoever runs
          this server.
        </p>
      </form>
    </main>
  );
}
