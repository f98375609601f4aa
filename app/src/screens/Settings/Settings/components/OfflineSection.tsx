import { AREA_CODES } from '@droplight/core/rules/areas';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { Button, Card, Divider } from '../../../../components/atoms';
import { SectionHeading } from '../../../../components/molecules';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useRefresh } from '../../../../hooks/useRefresh';
import { selectIsOnline } from '../../../../store/connectionSlice';
import { useAppSelector } from '../../../../store/hooks';
import { selectDownloadedAreaCount } from '../../../../store/offline/offlineQueries';
import { selectBacklogCount } from '../../../../store/queue/queueSlice';
import { FactRow } from '../../shared/FactRow';

export function OfflineSection(): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const areaCount = useAppSelector(selectDownloadedAreaCount);
  const backlogCount = useAppSelector(selectBacklogCount);
  const sync = useAsyncAction(useRefresh());
  const isDownloaded = areaCount === AREA_CODES.length;

  return (
    <>
      <SectionHeading title="Offline" />
      <Card padding={14}>
        <FactRow
          icon="offline"
          tone={isDownloaded ? 'success' : 'warning'}
          title={`${areaCount} of ${AREA_CODES.length} areas on this phone`}
          detail="Their warm-ups, targeted tests and cards work without a signal."
        />
        <Divider />
        <FactRow
          icon={backlogCount > 0 ? 'refresh' : 'check'}
          tone={backlogCount > 0 ? 'warning' : 'success'}
          title={
            backlogCount > 0 ? `${formatCount(backlogCount, 'item')} to sync` : 'Nothing to sync'
          }
          detail="Work you do offline is sent as soon as you have a signal."
        />
        {isOnline && (backlogCount > 0 || !isDownloaded) && (
          <Button
            label="Sync now"
            variant="neutral"
            isLoading={sync.isPending}
            onPress={() => sync.run()}
          />
        )}
      </Card>
    </>
  );
}
