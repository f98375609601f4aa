import { useState, type ReactElement, type ReactNode } from 'react';
import { Segments } from '../../components/Segments';

/** The content of each side tab, by label. */
export type SideTabs = Record<string, ReactNode>;

/** Lays out a form beside its tabs. Hidden tabs stay mounted, so that they keep their state. */
export function Workspace({
  tabs,
  children,
}: {
  tabs: SideTabs;
  children: ReactNode;
}): ReactElement {
  const labels = Object.keys(tabs);
  const [activeLabel, setActiveLabel] = useState(labels[0] ?? '');
  return (
    <div className="columns">
      <div className="stack">{children}</div>
      <aside className="side-panel stack compact" aria-label="Side panel">
        {labels.length > 1 && (
          <Segments
            label="View"
            choices={labels.map((label) => ({ value: label, label }))}
            value={activeLabel}
            onChange={setActiveLabel}
          />
        )}
        {labels.map((label) => (
          <section
            key={label}
            className="side-tab"
            aria-label={label}
            tabIndex={0}
            hidden={label !== activeLabel}
          >
            {tabs[label]}
          </section>
        ))}
      </aside>
    </div>
  );
}
