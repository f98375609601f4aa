import type { TokenPair } from '@droplight/core/contract/auth';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@droplight/core/rules/time';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { airplaneMode, notificationsDenied, type DeviceSwitch } from '../deviceSwitches';
import { fetchCredentials } from '../previewSession';
import { browserTokenVault } from '../services/browserTokenVault';
import './panel.css';
import { postJson } from './postJson';
import { SparringControls } from './SparringControls';
import { usePanelState, type TestLogin } from './usePanelState';

const CLOCK_STEPS = { '+10 min': 10 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS };

async function storeLogin({ email, password }: TestLogin): Promise<void> {
  const tokens = await postJson<TokenPair>('/api/auth/password', { email, password });
  await browserTokenVault.save(await fetchCredentials(window.location.origin, tokens));
}

function DeviceCheckbox({
  label,
  deviceSwitch,
}: {
  label: string;
  deviceSwitch: DeviceSwitch;
}): ReactElement {
  const isOn = useSyncExternalStore(deviceSwitch.subscribe, deviceSwitch.isOn);
  return (
    <label>
      <input
        type="checkbox"
        checked={isOn}
        onChange={(event) => deviceSwitch.setOn(event.target.checked)}
      />
      {label}
    </label>
  );
}

export function DevPanel(): ReactElement {
  const state = usePanelState();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  if (!state) return <p>Waiting for the dev server…</p>;

  function reloadAfter(action: Promise<unknown>): void {
    action.then(
      () => window.location.reload(),
      (error: Error) => setErrorMessage(error.message),
    );
  }

  return (
    <>
      <h2>Droplight preview</h2>
      <p>The phone app's real screens, in a browser. Open a second tab to be a second learner.</p>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <section>
        <h3>Sign in as</h3>
        <div className="buttons">
          {state.logins
            .filter(({ name }) => name !== 'editor')
            .map((login) => (
              <button key={login.name} onClick={() => reloadAfter(storeLogin(login))}>
                {login.name}
              </button>
            ))}
        </div>
        <a href={state.adminUrl} target="_blank" rel="noreferrer">
          Open the editors' page
        </a>
      </section>
      <section>
        <h3>Mailbox</h3>
        {state.messages.length === 0 && <p>Sign-in codes arrive here.</p>}
        {state.messages.map(({ to, subject }) => (
          <p key={subject}>
            <strong>{subject}</strong>
            {to}
          </p>
        ))}
      </section>
      <section>
        <h3>Conditions</h3>
        <DeviceCheckbox label="Airplane mode" deviceSwitch={airplaneMode} />
        <DeviceCheckbox label="Deny notifications" deviceSwitch={notificationsDenied} />
        <label>
          <input
            type="checkbox"
            defaultChecked={state.isGraderStalled}
            onChange={(event) =>
              void postJson('/controls/grader', { isStalled: event.target.checked })
            }
          />
          Stall the grader
        </label>
      </section>
      <SparringControls />
      <section>
        <h3>Move the server's clock</h3>
        <div className="buttons">
          {Object.entries(CLOCK_STEPS).map(([label, advanceMs]) => (
            <button
              key={label}
              onClick={() => reloadAfter(postJson('/controls/clock', { advanceMs }))}
            >
              {label}
            </button>
          ))}
        </div>
      </section>
    </>
  );
}
