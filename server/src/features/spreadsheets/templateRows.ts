import type { Cells } from './columns.ts';

/** One example of a question and one of a flashcard. */
export const TEMPLATE_ROWS: readonly Cells[] = [
  {
    ID: 'example-question',
    Area: 'A5',
    'Focus area': 'A5.C',
    Question:
      'A rotor is stamped with a 22.0 mm minimum. Its thinnest spot measures 21.6 mm. What should the technician do?',
    A: 'Machine both faces',
    B: 'Replace the rotor',
    C: 'Fit thicker pads',
    D: 'Shim the caliper',
    Answer: 'B',
    Explanation:
      'The rotor is already under its minimum, so it has too little metal to absorb the heat of braking.',
    Difficulty: '1',
    Pool: 'practice',
    Topic: 'machining limits',
    'Note A': 'Machining takes off more metal.',
    'Note C': 'Pads add no mass to the rotor.',
    'Note D': 'A shim moves the caliper and leaves the rotor as thin as before.',
    Takeaway: 'A rotor under its stamped minimum is scrap.',
  },
  {
    ID: 'example-card',
    Area: 'A6',
    'Focus area': 'Charging System',
    Question:
      'A battery reads 12.6 V at rest and 12.1 V at 2,000 rpm with the headlamps on. What is supplying the current?',
    A: 'The battery',
    B: 'The alternator',
    C: 'The ignition coils',
    D: 'The starter motor',
    Answer: 'The battery',
    Explanation:
      'Voltage below the resting value means that current is flowing out of the battery.',
    Concept: 'Charging or discharging?',
    'Card explanation':
      'Current flows from the higher voltage to the lower one. To charge a battery, the alternator has to hold the system above the voltage of the battery at rest. Note that resting voltage, then start the engine and turn on some loads. A higher reading means the alternator is carrying them. A lower reading means the battery is.',
  },
];
