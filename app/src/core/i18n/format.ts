import { DateTime } from 'luxon';

/** The one formatter of dates and numbers. Times show in the device's zone. */
export function formatterFor(locale: string) {
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percents = new Intl.NumberFormat(locale, { style: 'percent' });
  const read = (iso: string) => DateTime.fromISO(iso, { locale });
  return {
    number: (value: number) => numbers.format(value),
    /** Takes 33 for 33%. */
    percent: (value: number) => percents.format(value / 100),
    date: (iso: string) => read(iso).toLocaleString(DateTime.DATE_FULL),
    shortDate: (iso: string) => read(iso).toLocaleString({ day: 'numeric', month: 'short' }),
    day: (iso: string) => read(iso).toLocaleString({ weekday: 'long', day: 'numeric', month: 'long' }),
    month: (iso: string) => read(iso).toLocaleString({ month: 'long', year: 'numeric' }),
    time: (iso: string) => read(iso).toLocaleString(DateTime.TIME_SIMPLE),
    dateTime: (iso: string) => read(iso).toLocaleString(DateTime.DATETIME_MED),
    /** "3 hours ago". A server clock that runs ahead of the device never puts it in the future. */
    ago: (iso: string) => DateTime.min(read(iso), DateTime.now().minus({ seconds: 1 })).toRelative({ locale }) ?? '',
  };
}
