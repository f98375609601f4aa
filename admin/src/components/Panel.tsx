import type { ReactElement, ReactNode } from 'react';

interface PanelProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, description, actions, children }: PanelProps): ReactElement {
  return (
    <section className="card stack" aria-label={title}>
      <header className="row">
        <div className="grow">
          <h2>{title}</h2>
          {description && <p className="caption">{description}</p>}
        </div>
        {actions}
      </header>
      {children}
    </section>
  );
}
