import { employeeLabels } from '@cloud-hr/contract/employees';
import { accept, dateTimeReader, isBlank, readDate, readTime, textOf, type Cell } from '@cloud-hr/rules/cells';
import { formatDate, formatTime, periodOf, type LocalDate, type LocalTime } from '@cloud-hr/rules/time';
import { personFields } from '../people';
import { asDate, asText, defineFields, type Format, type Shape } from '../table';
import { datesOfHeadings, isDateHeading } from './day-columns';
import { text } from './text';

const asMoment: Format<{ date: LocalDate; time: LocalTime }> = {
  kind: 'date',
  reader: dateTimeReader,
  show: ({ date }) => formatDate(date),
};

const asTime: Format<LocalTime> = { kind: 'text', reader: () => readTime, show: formatTime };

/** A grid report runs a day's times together: `07:4117:06`. */
const asTimes: Format<LocalTime[]> = {
  kind: 'text',
  reader: () => (cell) => {
    const joined = textOf(cell).replaceAll(' ', '');
    const readings = (/^(\d\d:\d\d)+$/.test(joined) ? (joined.match(/.{5}/g) ?? []) : [cell]).map(readTime);
    return (
      readings.find((reading) => !reading.ok) ??
      accept(readings.flatMap((reading) => (reading.ok ? reading.value : [])))
    );
  },
  show: (times) => times.map(formatTime).join(' '),
};

const holdsMoment = (cell: Cell, today: LocalDate) =>
  (['dayFirst', 'monthFirst'] as const).some((order) => {
    const moment = dateTimeReader({ order, today })(cell);
    return moment.ok && (moment.value.time !== '00:00' || typeof cell === 'string');
  });

/** Machines head a date, a time and both together with the same few words, so the values decide. */
const WHEN = 'Tanggal scan|Waktu scan|Tanggal absen|Waktu absen|Tanggal|Waktu|Jam|Date|Time';

export const scanFields = (today: LocalDate) =>
  defineFields({
    pin: {
      ...asText,
      label: employeeLabels.machinePin,
      names: 'PIN|Device PIN|AC-No|No ID|User ID|EnNo|Enroll number|ID mesin|Barcode',
      perhaps: 'ID',
      example: { id: 'Contoh: 17', en: 'Example: 17' },
    },
    at: {
      ...asMoment,
      label: text.scans.at,
      names: `Tanggal/Waktu|Tanggal/Jam|Date/Time|Timestamp|Check time|Scan date|${WHEN}`,
      fits: (cell) => holdsMoment(cell, today),
      example: `${formatDate(today).id} 07.38`,
    },
    date: {
      ...asDate,
      label: text.scans.date,
      names: WHEN,
      fits: (cell) => isDateHeading(cell, today) && !holdsMoment(cell, today),
    },
    time: {
      ...asTime,
      label: text.scans.time,
      names: `Jam scan|${WHEN}`,
      fits: (cell) => !isDateHeading(cell, today) && readTime(cell).ok,
    },
    clockIn: { ...asTime, label: text.scans.clockIn, names: 'Check in|Absen masuk|Masuk|In|Jam masuk' },
    clockOut: {
      ...asTime,
      label: text.scans.clockOut,
      names: 'Scan keluar|Check out|Absen pulang|Pulang|Keluar|Out|Jam pulang|Jam keluar',
    },
    day: { ...asTimes, label: text.scans.day, heads: (heading) => isDateHeading(heading, today), many: true },
  });

export type ScanFields = ReturnType<typeof scanFields>;

/**
 * `Lap. Log Absen` has the period, a row of day numbers, and then for each person a row of labels over a row of times.
 * This dates the day numbers and moves each PIN down beside its times.
 */
function flattenGridReport(rows: Cell[][], today: LocalDate): Cell[][] {
  const lastDayIn = (cells: Cell[] = []) => /\d ?~ ?(\S+)/.exec(cells.map(textOf).join(' '))?.[1];
  const place = rows.slice(0, 10).findIndex((cells) => lastDayIn(cells));
  const dates = { order: 'dayFirst', today } as const;
  const lastDay = readDate(lastDayIn(rows[place]) ?? null, dates);
  const pinIn = (cells: Cell[] = []) =>
    /^(id|no) ?:$/i.test(textOf(cells[0] ?? null)) ? cells.slice(1).find((cell) => !isBlank(cell)) : undefined;
  if (!lastDay.ok || pinIn(rows[place + 2]) === undefined) return rows;

  const days = datesOfHeadings(rows[place + 1] ?? [], periodOf(lastDay.value), dates);
  return rows.map((cells, n) => {
    if (n === place + 1) return [...days, 'PIN'];
    const pin = pinIn(rows[n - 1]);
    const hasTimes = pinIn(cells) === undefined && !cells.every(isBlank);
    return pin !== undefined && hasTimes ? [...days.map((_, day) => cells[day] ?? null), pin] : [];
  });
}

export function scanShape(fields: ScanFields, today: LocalDate): Shape {
  return {
    fields: [...Object.values(fields), ...personFields],
    reshape: (rows) => flattenGridReport(rows, today),
    // `attlog.dat`. Its further columns hold the in/out key, which people seldom press.
    headless([pin = null, second = null]) {
      if (!/^[a-z-]*\d+$/i.test(textOf(pin))) return null;
      if (holdsMoment(second, today)) return [fields.pin, fields.at];
      return isDateHeading(second, today) ? [fields.pin, fields.date, fields.time] : null;
    },
  };
}
