import type { IconName } from '@droplight/app/src/components/atoms';
import type { ToneName } from '@droplight/app/src/theme';
import { getAreaCode } from '@droplight/core/rules/areas';
import type { ReactElement, ReactNode } from 'react';
import { getToneStyle } from '../styles/theme';
import { Glyph } from './Glyph';

interface BadgeProps {
  tone?: ToneName;
  icon?: IconName;
  children: ReactNode;
}

export function Badge({ tone = 'neutral', icon, children }: BadgeProps): ReactElement {
  return (
    <span className="badge" style={getToneStyle(tone)}>
      {icon && <Glyph name={icon} size={13} />}
      {children}
    </span>
  );
}

/** `code` is an area or focus area code. */
export function AreaBadge({ code }: { code: string }): ReactElement {
  const areaCode = getAreaCode(code);
  return (
    <Badge tone={areaCode} icon={areaCode}>
      {code}
    </Badge>
  );
}
