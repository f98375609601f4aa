import { AREA_CODES, getAreaCode, type AreaCode } from '@droplight/core/rules/areas';

interface PreviewIdentity {
  id: string;
  revisionId: string;
  focusAreaId: string;
  areaCode: AreaCode;
}

/** Returns the identifiers that the app's types require and an unsaved draft lacks. */
export function createPreviewIdentity(focusArea: string): PreviewIdentity {
  return {
    id: '',
    revisionId: '',
    focusAreaId: '',
    areaCode: focusArea ? getAreaCode(focusArea) : AREA_CODES[0],
  };
}
