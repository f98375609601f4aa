import type { Area, FocusArea } from '@droplight/core/contract/areas';
import type { AreaCode } from '@droplight/core/rules/areas';
import { testsApi } from '../store/api/testsApi';
import { useAppSelector } from '../store/hooks';

const NO_AREAS: Area[] = [];
const selectAreasResult = testsApi.endpoints.getAreas.select();

/** Returns A1 to A8. The signed-in screens render only once the list has loaded. */
export function useAreas(): Area[] {
  return useAppSelector((state) => selectAreasResult(state).data?.areas ?? NO_AREAS);
}

export function useArea(areaCode: AreaCode): Area | undefined {
  return useAreas().find(({ code }) => code === areaCode);
}

export function useFocusArea(focusAreaId: string): FocusArea | undefined {
  return useAreas()
    .flatMap(({ focusAreas }) => focusAreas)
    .find(({ id }) => id === focusAreaId);
}
