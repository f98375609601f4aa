import type { AreaPlan } from '@droplight/core/contract/admin/planning';
import { useState, type ReactElement } from 'react';
import { useAreasQuery } from '../../api/queries';
import { PageTitle } from '../../components/PageTitle';
import { QueryState } from '../../components/QueryState';
import { AreaCoverage } from './AreaCoverage';
import { AreaDialog } from './AreaDialog';

export function PlanningPage(): ReactElement {
  const areasQuery = useAreasQuery();
  const [editedArea, setEditedArea] = useState<AreaPlan | null>(null);
  return (
    <>
      <PageTitle
        title="Planning"
        description="Each area's blueprint, and its live content against the target: enough for three full tests with no repeat."
      />
      <QueryState query={areasQuery}>
        {({ areas }) =>
          areas.map((area) => (
            <AreaCoverage key={area.code} area={area} onEdit={() => setEditedArea(area)} />
          ))
        }
      </QueryState>
      {editedArea && <AreaDialog area={editedArea} onClose={() => setEditedArea(null)} />}
    </>
  );
}
