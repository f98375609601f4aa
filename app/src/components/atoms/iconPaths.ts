export function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const halfArc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${halfArc} ${2 * radius} 0${halfArc} ${-2 * radius} 0`;
}

const OUTLINE_CIRCLE = createCirclePath(12, 12, 9);

/** Stroked paths on a 24-point grid. An area code names that area's icon. */
export const ICON_PATHS = {
  A1: `M6.5 2.5h11v9h-11zM6.5 6h11M10.5 11.5l-.7 5M13.5 11.5l.7 5${createCirclePath(12, 18.6, 3)}`,
  A2: `${createCirclePath(12, 12, 10)}${createCirclePath(12, 12, 1.2)}${createCirclePath(12, 6.3, 2.2)}${createCirclePath(16.9, 14.9, 2.2)}${createCirclePath(7.1, 14.9, 2.2)}`,
  A3: `${createCirclePath(12, 12, 9.5)}${createCirclePath(12, 12, 2)}M10.5 6.3h3M10.5 17.7h3M6.3 10.5v3M17.7 10.5v3`,
  A4: `${createCirclePath(12, 12, 9.5)}${createCirclePath(12, 12, 2.5)}M2.8 10.5l6.7 1M21.2 10.5l-6.7 1M12 14.5v7`,
  A5: `M11 4.5a8.5 8.5 0 1 0 8.5 8.5${createCirclePath(11, 13, 2.5)}M14 2.5a11 11 0 0 1 7.5 7.5l-4 1.2a7 7 0 0 0-4.7-4.7zM5.8 13h.01M11 18.2h.01`,
  A6: 'M2.5 7.5h19v12h-19zM5.5 7.5v-3h3v3M15.5 7.5v-3h3v3M6 13.5h3.5M14.5 13.5H18M16.25 11.75v3.5',
  A7: 'M12 2.5v19M3.8 7.25l16.4 9.5M3.8 16.75l16.4-9.5M9.6 4L12 6.2 14.4 4M9.6 20l2.4-2.2 2.4 2.2M3.9 10.1L7 9.1l-.7-3.2M20.1 13.9l-3.1 1 .7 3.2M3.9 13.9l3.1 1-.7 3.2M20.1 10.1l-3.1-1 .7-3.2',
  A8: 'M12 1.5V4M10 4h4v6h-4zM7.5 10h9v4h-9zM9.5 14v4.5h5V14M14.5 18.5V22H11',
  alert: 'M12 3.5l9.5 16.5h-19zM12 10v4.2M12 17.2h.01',
  arrowRight: 'M4.5 12h15M13.5 6l6 6-6 6',
  bell: 'M4.5 17.5h15l-1.7-3v-4.7a5.8 5.8 0 0 0-11.6 0v4.7zM10 21h4',
  bolt: 'M13.5 2.5L5 13.5h6l-.5 8 8.5-11h-6z',
  bookmark: 'M6.5 3.5h11v17L12 16.5l-5.5 4z',
  bulb: 'M9 16.5c0-2.2-3-3.2-3-7.5a6 6 0 0 1 12 0c0 4.3-3 5.3-3 7.5zM10 20.5h4',
  calendar: 'M4 5.5h16v15H4zM4 10.5h16M8.5 3v4M15.5 3v4',
  car: 'M3 17v-4.5l2.5-6.5h13l2.5 6.5V17zM3 12.5h18M6 17v2.5M18 17v2.5',
  cards: 'M3.5 8.5h13v12h-13zM7.5 8.5v-5h13v12h-4',
  chart: 'M4 3.5V20h16.5M8.5 16v-4M13 16V7.5M17.5 16v-6',
  check: 'M5 12.5l4.8 4.8L19 7.2',
  chevronDown: 'M5.5 9l6.5 6.5L18.5 9',
  chevronLeft: 'M15 5.5L8.5 12l6.5 6.5',
  chevronRight: 'M9 5.5l6.5 6.5L9 18.5',
  chevronUp: 'M5.5 15L12 8.5l6.5 6.5',
  clipboard: 'M8.5 5H5v16h14V5h-3.5M8.5 3h7v4h-7zM9 14l2.2 2.2L15.3 12',
  clock: `${OUTLINE_CIRCLE}M12 7v5.3l3.3 2`,
  close: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
  copy: 'M9 9h11.5v11.5H9zM5.5 15h-2V3.5H15v2',
  crown: 'M3 7.5l4.8 4.2L12 5l4.2 6.7L21 7.5 19 19H5z',
  document: 'M5.5 3h8.5l4.5 4.5V21h-13zM9 12.5h6M9 16.5h6',
  edit: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  expand: 'M14.5 4H20v5.5M20 4l-6 6M9.5 20H4v-5.5M4 20l6-6',
  external: 'M10 5H4.5v14.5H19V14M14.5 4H20v5.5M20 4l-8.5 8.5',
  eye: `M2.5 12Q6.5 5.5 12 5.5T21.5 12Q17.5 18.5 12 18.5T2.5 12z${createCirclePath(12, 12, 2.7)}`,
  eyeOff: 'M3 10q3.5 5.5 9 5.5T21 10M6 14l-2 2.8M18 14l2 2.8M12 15.5V19',
  flag: 'M5.5 21.5v-18M5.5 4.5H19l-3 4.5 3 4.5H5.5',
  flame:
    'M12.5 2.5c.5 4.5 6 6.5 6 12.3a6.5 6.5 0 0 1-13 0c0-2.3 1-4 2.3-5.3.4 1.3 1 2 1.9 2.4-.3-3.7.6-7 2.8-9.4z',
  gauge: `M5 19a9.5 9.5 0 1 1 14 0M13.3 11.5l3-3.5${createCirclePath(12, 13, 1.6)}`,
  grid: 'M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4zM14 14h6v6h-6z',
  hash: 'M10 4L8 20M16 4l-2 16M4.5 9H20M4 15h15.5',
  home: 'M4 10.5l8-7 8 7v10h-5.5v-6h-5v6H4z',
  info: `${OUTLINE_CIRCLE}M12 11.3v5M12 7.8h.01`,
  lock: 'M5 10.5h14v10H5zM8 10.5v-3a4 4 0 0 1 8 0v3M12 14.5v2',
  mail: 'M3 5.5h18v13H3zM3.5 6.5L12 13l8.5-6.5',
  minus: 'M5.5 12h13',
  offline:
    'M7 18.5a4.5 4.5 0 0 1-.8-8.9M10 5.8a6 6 0 0 1 7.8 4.8 4 4 0 0 1 2.9 5.9M7 18.5h8M3.5 3.5l17 17',
  play: 'M8 5l11 7-11 7z',
  plus: 'M5.5 12h13M12 5.5v13',
  refresh: 'M19.5 9.5a8 8 0 1 0 0 5M20 4v5.5h-5.5',
  search: `${createCirclePath(10.5, 10.5, 6.5)}M15.5 15.5l5 5`,
  share: 'M12 15V3.5M8 7l4-3.5L16 7M7.5 11H5v9.5h14V11h-2.5',
  shield: 'M12 3l7.5 2.7V12c0 4.3-3.2 7.3-7.5 9-4.3-1.7-7.5-4.7-7.5-9V5.7zM9 12l2.2 2.2L15.2 10',
  signOut: 'M10 4H4.5v16H10M10 12h10.5M16.5 8l4 4-4 4',
  sparkle: 'M10.5 5l2 5.5 5.5 2-5.5 2-2 5.5-2-5.5-5.5-2 5.5-2zM19 3v4M17 5h4',
  star: 'M12 3.3l2.7 5.6 6.1.8-4.5 4.3 1.1 6.1-5.4-2.9-5.4 2.9L7.7 14 3.2 9.7l6.1-.8z',
  strike: `${createCirclePath(12, 12, 8)}M6.4 17.6L17.6 6.4`,
  target: `${OUTLINE_CIRCLE}${createCirclePath(12, 12, 4.6)}M12 12h.01`,
  trash: 'M4 6.5h16M9 6.5v-3h6v3M6 6.5l1 14h10l1-14M10.2 11v5.5M13.8 11v5.5',
  trophy:
    'M7 3.5h10V10a5 5 0 0 1-10 0zM7 5.5H3.5c0 3.5 1.2 5 3.6 5.5M17 5.5h3.5c0 3.5-1.2 5-3.6 5.5M12 15v5.5M8 20.5h8',
  undo: 'M8.5 5L4 9.5 8.5 14M4 9.5h10.5a5 5 0 0 1 0 10H10',
  user: `${createCirclePath(12, 8, 4)}M4.5 20.5c.7-3.7 3.6-5.3 7.5-5.3s6.8 1.6 7.5 5.3`,
  users: `${createCirclePath(9, 8.5, 3.5)}M2.5 20c.6-3.3 3.1-4.8 6.5-4.8s5.9 1.5 6.5 4.8M16 5.3a3.5 3.5 0 0 1 0 6.4M18.3 15.6c1.7.7 2.8 2.1 3.2 4.4`,
  wrench:
    'M16.5 3.3a5.5 5.5 0 0 0-6.6 7.2l-6.2 6.2a2.5 2.5 0 0 0 3.6 3.6l6.2-6.2a5.5 5.5 0 0 0 7.2-6.6l-3.4 3.3-3.2-.9-.9-3.2z',
};

export type IconName = keyof typeof ICON_PATHS;
