import type { ReactElement, ReactNode } from 'react';

interface PageTitleProps {
  title: string;
  description: ReactNode;
  leading?: ReactNode;
  children?: ReactNode;
}

export function PageTitle({ title, description, leading, children }: PageTitleProps): ReactElement {
  return (
    <header className="page-title row wrap">
      <title>{`${title} · Droplight editors`}</title>
      {leading}
      <div className="grow">
        <h1>{title}</h1>
        <p className="row muted">{description}</p>
      </div>
      {children}
    </header>
  );
}
