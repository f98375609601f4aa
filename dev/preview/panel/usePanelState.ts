import { useEffect, useState } from 'react';

export interface TestLogin {
  name: string;
  email: string;
  password: string;
}

interface PanelState {
  logins: TestLogin[];
  messages: { to: string; subject: string }[];
  isGraderStalled: boolean;
  adminUrl: string;
}

const POLL_INTERVAL_MS = 1000;

/** Polls the dev controls while the panel is visible. Returns null until they answer. */
export function usePanelState(): PanelState | null {
  const [state, setState] = useState<PanelState | null>(null);

  useEffect(() => {
    async function pollState(): Promise<void> {
      if (!navigator.onLine || !document.getElementById('panel')?.offsetWidth) return;
      const response = await fetch('/controls/state').catch(() => null);
      setState(response?.ok ? ((await response.json()) as PanelState) : null);
    }
    void pollState();
    const timer = setInterval(pollState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return state;
}
