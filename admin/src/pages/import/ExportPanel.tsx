import { useState, type ReactElement } from 'react';
import { useAreasQuery } from '../../api/queries';
import { Panel } from '../../components/Panel';
import { DownloadLinks } from './DownloadLinks';

export function ExportPanel(): ReactElement {
  const [areaCode, setAreaCode] = useState('');
  const areas = useAreasQuery().data?.areas ?? [];
  return (
    <Panel title="Export" description="Edit the file and import it back. Figures stay as they are.">
      <select
        aria-label="Area to export"
        value={areaCode}
        onChange={({ target }) => setAreaCode(target.value)}
      >
        <option value="">All live questions and cards</option>
        {areas.map(({ code, name }) => (
          <option key={code} value={code}>
            {code} {name}
          </option>
        ))}
      </select>
      <DownloadLinks resource="export" area={areaCode} />
    </Panel>
  );
}
