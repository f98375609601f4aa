import type { ReactElement } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { useSessionQuery } from '../api/queries';
import { QueryState } from '../components/QueryState';
import { SignInPage } from '../pages/SignInPage';
import { Sidebar } from './Sidebar';

export function EditorShell(): ReactElement {
  return (
    <QueryState query={useSessionQuery()}>
      {(session) =>
        session ? (
          <div className="shell">
            <Sidebar email={session.email} />
            <main className="stack">
              <Outlet context={session} />
            </main>
            <ScrollRestoration />
          </div>
        ) : (
          <SignInPage />
        )
      }
    </QueryState>
  );
}
