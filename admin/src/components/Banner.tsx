import type { ReactElement, ReactNode } from 'react';
import { getToneStyle } from '../styles/theme';
import { Glyph } from './Glyph';

const ICONS = { info: 'info', success: 'check', warning: 'alert', danger: 'alert' } as const;

interface BannerProps {
  tone: keyof typeof ICONS;
  actions?: ReactNode;
  children: ReactNode;
}

export function Banner({ tone, actions, children }: BannerProps): ReactElement {
  return (
    <div
      className="banner"
      role={tone === 'danger' ? 'alert' : 'status'}
      style={getToneStyle(tone)}
    >
      <Glyph name={ICONS[tone]} />
      <div className="grow">{children}</div>
      {actions}
    </div>
  );
}

export function FailureBanner({ error }: { error: Error | null }): ReactElement | null {
  return error && <Banner tone="danger">{error.message}</Banner>;
}
