import { execFileSync } from 'node:child_process';
import { HOUR_MS } from '@droplight/core/rules/time';
import { createPickerOptions, formatPickedValue } from './pickerValues';

// Jest cannot change the time zone of a running process, so each zone gets a child process.
function confirmDateInZone(timeZone, calendarDate) {
  const script = `
    const { createPickerOptions, formatPickedValue } = require('./pickerValues.ts');
    const { value } = createPickerOptions('date', '${calendarDate}');
    const displayed = value.toLocaleDateString('sv-SE');
    console.log(JSON.stringify({ displayed, picked: formatPickedValue('date', value) }));`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output);
}

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'a date is displayed and returned unchanged in %s',
  (timeZone) => {
    expect(confirmDateInZone(timeZone, '2027-03-14')).toEqual({
      displayed: '2027-03-14',
      picked: '2027-03-14',
    });
  },
);

test.each([-11, 11])('a date is unchanged when the native zone differs by %i hours', (hours) => {
  const { value } = createPickerOptions('date', '2027-01-01');
  const picked = new Date(value.getTime() + hours * HOUR_MS);
  expect(formatPickedValue('date', picked)).toBe('2027-01-01');
});

test('the minimum date itself can be picked', () => {
  const { value, minimumDate } = createPickerOptions('date', '2027-01-08', '2027-01-08');
  expect(minimumDate).toEqual(value);
});

test.each(['00:30', '02:30', '23:30'])('the time %s is returned unchanged', (time) => {
  expect(formatPickedValue('time', createPickerOptions('time', time).value)).toBe(time);
});

test('a time is displayed in GMT, which has no daylight saving gaps', () => {
  expect(createPickerOptions('time', '19:05')).toMatchObject({
    value: new Date('2000-01-01T19:05:00Z'),
    timeZoneName: 'GMT',
  });
});
