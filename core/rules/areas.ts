export const AREA_CODES = ['A1', 'A2', 'A3', 'A4', 'A5', 'A6', 'A7', 'A8'] as const;

export type AreaCode = (typeof AREA_CODES)[number];

/** Returns the area of a validated focus area code: "A5" for "A5.C". */
export function getAreaCode(focusAreaCode: string): AreaCode {
  return focusAreaCode.slice(0, 2) as AreaCode;
}

/** Returns all area codes, with `targetAreas` first. */
export function sortTargetAreasFirst(targetAreas: readonly AreaCode[]): AreaCode[] {
  return [
    ...AREA_CODES.filter((code) => targetAreas.includes(code)),
    ...AREA_CODES.filter((code) => !targetAreas.includes(code)),
  ];
}
