export const shift = (start, end, more = {}) => ({
  name: start,
  start,
  end,
  breakMinutes: 60,
  lateToleranceMinutes: 0,
  ...more,
});

export const morning = shift('07:00', '15:00');
export const afternoon = shift('15:00', '23:00');
export const night = shift('23:00', '07:00');

export const rotation = (anchor, cycle, more = {}) => ({
  daysPerWeek: 6,
  cycle,
  anchor,
  worksOnHolidays: false,
  ...more,
});
