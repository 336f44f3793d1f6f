import fc from 'fast-check';
import {
  describeFollowUp,
  listFollowUpPresets,
} from '../../src/utils/followUps';

const NOW = new Date(2027, 0, 9, 9, 41);

const findPreset = (label, now) =>
  listFollowUpPresets(now).find(preset => preset.label === label);

test('presets are in the future and in ascending order at any time', () => {
  const anyTime = fc.date({
    min: new Date(2026, 0, 1),
    max: new Date(2040, 0, 1),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(anyTime, now => {
      const times = listFollowUpPresets(now).map(({ date }) => date.getTime());

      expect(times[0]).toBeGreaterThan(now.getTime());
      expect(times).toEqual([...times].sort((a, b) => a - b));
    }),
  );
});

test('Tomorrow is at 10 am on the next day', () => {
  expect(findPreset('Tomorrow', NOW).date).toEqual(new Date(2027, 0, 10, 10));
});

test('This evening is not offered within an hour of 6 pm', () => {
  expect(
    findPreset('This evening', new Date(2027, 0, 9, 17, 1)),
  ).toBeUndefined();
});

test.each([
  [new Date(2027, 0, 9, 9, 40), 'Follow up now'],
  [new Date(2027, 0, 9, 23, 59), 'Follow up today'],
  [new Date(2027, 0, 10, 0, 1), 'Follow up tomorrow'],
  [new Date(2027, 0, 12, 10), 'Follow up on 12 Jan'],
])('describes a follow-up at %s as "%s"', (followUpAt, expected) => {
  expect(describeFollowUp(followUpAt.toISOString(), NOW)).toBe(expected);
});
