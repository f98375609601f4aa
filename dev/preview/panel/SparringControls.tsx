import type { Match } from '@droplight/core/contract/matches';
import { useState, type ReactElement } from 'react';
import { postJson } from './postJson';

function describeMatch({ mode, seat, code }: Match): string {
  if (mode === 'ranked') return 'Searching for 60 s. Tap Find Match.';
  return seat === 0 ? `Tap Enter Code and type ${code}.` : 'Joined your match.';
}

export function SparringControls(): ReactElement {
  const [code, setCode] = useState('');
  const [notice, setNotice] = useState<{ role: 'status' | 'alert'; text: string } | null>(null);

  function startSparring(action: string, body = {}): void {
    postJson<Match>(`/controls/sparring/${action}`, body).then(
      (match) => setNotice({ role: 'status', text: describeMatch(match) }),
      (error: Error) => setNotice({ role: 'alert', text: error.message }),
    );
  }

  return (
    <section>
      <h3>Sparring opponent</h3>
      <div className="buttons">
        <button onClick={() => startSparring('find')}>Play ranked</button>
        <button onClick={() => startSparring('code')}>Host a code</button>
      </div>
      <div className="buttons">
        <input
          type="text"
          size={8}
          aria-label="Code for the sparring opponent"
          placeholder="Your code"
          value={code}
          onChange={(event) => setCode(event.target.value)}
        />
        <button onClick={() => startSparring('join', { code })}>Join it</button>
      </div>
      {notice && <p role={notice.role}>{notice.text}</p>}
    </section>
  );
}
