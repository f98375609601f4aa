import { ICON_PATHS, type IconName } from '@droplight/app/src/components/atoms/iconPaths';
import type { ReactElement } from 'react';

/** One of the app's icons, inline and in the color of the surrounding text. */
export function Glyph({ name, size = 18 }: { name: IconName; size?: number }): ReactElement {
  return (
    <svg className="glyph" width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
