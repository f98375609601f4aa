import type { StepTool } from '@droplight/core/authoring/scenarioSchema';
import type { IconName } from '../../components/atoms';

/** In display order, which is the same for every case so that it reveals nothing. */
export const TOOLS: Record<StepTool, { label: string; icon: IconName }> = {
  inspection: { label: 'Inspection', icon: 'eye' },
  road_test: { label: 'Road test', icon: 'car' },
  service_info: { label: 'Service info', icon: 'document' },
  scan_tool: { label: 'Scan tool', icon: 'search' },
  meter: { label: 'Meter', icon: 'bolt' },
  scope: { label: 'Scope', icon: 'chart' },
  gauge: { label: 'Gauges', icon: 'gauge' },
  measuring: { label: 'Measuring tools', icon: 'expand' },
  shop_equipment: { label: 'Shop equipment', icon: 'wrench' },
  parts: { label: 'Parts counter', icon: 'refresh' },
};
