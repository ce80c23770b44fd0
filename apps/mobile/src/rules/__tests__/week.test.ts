import { listWeekDays } from '../week';

test.each([
  [1, '2026-12-28', '2027-01-03'],
  [0, '2027-01-03', '2027-01-09'],
  [6, '2027-01-02', '2027-01-08'],
])(
  'with firstWeekday %i, the week of Sunday 3 January 2027 runs from %s to %s',
  (firstWeekday, first, last) => {
    const days = listWeekDays('2027-01-03', firstWeekday);
    expect([days[0], days[6]]).toEqual([first, last]);
  },
);
