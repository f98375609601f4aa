import type { ReactElement } from 'react';
import { addQuery, API_ROOT } from '../../api/requestApi';
import { Glyph } from '../../components/Glyph';

const FORMAT_NAMES = { xlsx: 'Excel', csv: 'CSV' };

export function DownloadLinks({
  resource,
  area,
}: {
  resource: 'template' | 'export';
  area?: string;
}): ReactElement {
  return (
    <div className="field-row">
      {Object.entries(FORMAT_NAMES).map(([format, name]) => (
        <a
          key={format}
          className="button"
          data-variant="neutral"
          download
          href={API_ROOT + addQuery(`/${resource}`, { format, area })}
        >
          <Glyph name="document" />
          {name} {resource}
        </a>
      ))}
    </div>
  );
}
