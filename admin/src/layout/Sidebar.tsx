import { BrandMark } from '@droplight/app/src/components/atoms';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { useReportsQuery } from '../api/queries';
import { requestApi } from '../api/requestApi';
import { FailureBanner } from '../components/Banner';
import { GlyphButton } from '../components/buttons';
import { Glyph } from '../components/Glyph';
import { ITEM_SECTIONS, type Section } from '../itemSections';

const SECTIONS: Section[] = [
  ...Object.values(ITEM_SECTIONS),
  { path: '/reports', title: 'Reports', icon: 'flag' },
  { path: '/import', title: 'Import and export', icon: 'share' },
  { path: '/planning', title: 'Planning', icon: 'grid' },
  { path: '/calendar', title: 'Daily Diagnosis', icon: 'calendar' },
  { path: '/activity', title: 'Activity', icon: 'clock' },
];

export function Sidebar({ email }: { email: string }): ReactElement {
  const openReportCount = useReportsQuery().data?.totalCount ?? 0;
  const signOut = useMutation({ mutationFn: () => requestApi('DELETE', '/session') });
  return (
    <aside className="sidebar" aria-label="Menu">
      <div className="brand row">
        <BrandMark size={40} />
        <p>
          Droplight <span className="eyebrow">Editors</span>
        </p>
      </div>
      <nav aria-label="Sections">
        {SECTIONS.map(({ path, title, icon }) => (
          <NavLink key={path} to={path}>
            <Glyph name={icon} size={20} />
            <span className="grow">{title}</span>
            {path === '/reports' && openReportCount > 0 && (
              <span className="count">{openReportCount}</span>
            )}
          </NavLink>
        ))}
      </nav>
      <FailureBanner error={signOut.error} />
      <div className="account row">
        <span className="grow">{email}</span>
        <GlyphButton
          icon="signOut"
          label="Sign out"
          disabled={signOut.isPending}
          onClick={() => signOut.mutate()}
        />
      </div>
    </aside>
  );
}
