import type { ReactElement, ReactNode } from 'react';

interface DataTableProps {
  /** Column widths in pixels by heading. A column of width 'auto' takes the remaining space. */
  columns: Record<string, number | 'auto'>;
  children: ReactNode;
}

export function DataTable({ columns, children }: DataTableProps): ReactElement {
  return (
    <div className="table">
      <table>
        <thead>
          <tr>
            {Object.entries(columns).map(([heading, width]) => (
              <th key={heading} scope="col" style={{ width }}>
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}
