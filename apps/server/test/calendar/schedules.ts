const shift = (name, start, end) => ({ name, start, end, breakMinutes: 60, lateToleranceMinutes: 10 });

export const morning = shift('Pagi', '07:00', '15:00');
export const night = shift('Malam', '23:00', '07:00');

export const sixDayWeek = { name: 'Toko', daysPerWeek: 6, cycle: [...Array(6).fill(morning), null] };

/** Two nights and a day off, from Monday 2 November 2026. */
export const nightRotation = { name: 'Regu malam', daysPerWeek: 5, cycle: [night, night, null], anchor: '2026-11-02' };
