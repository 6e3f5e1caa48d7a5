import dayjs from "dayjs";
import "dayjs/locale/de.js";
import "dayjs/locale/en-gb.js";
import "dayjs/locale/es.js";
import "dayjs/locale/fr.js";
import "dayjs/locale/it.js";
import "dayjs/locale/pl.js";
import localizedFormat from "dayjs/plugin/localizedFormat.js";
import relativeTime from "dayjs/plugin/relativeTime.js";
import { translator } from "./i18n.js";
import { LANGUAGES } from "./languages.js";
import { TWO_WAY_NUMBER } from "./typing.js";

dayjs.extend(localizedFormat);
dayjs.extend(relativeTime);

const sixtieths = (count) => `${Math.floor(count / 60)}:${String(count % 60).padStart(2, "0")}`;

function createFormats(language) {
  const t = translator(language);
  const locale = language === "en" ? "en-gb" : language;
  const moment = (value, pattern) => dayjs(value).locale(locale).format(pattern);
  const decimal = (value) => String(value).replace(".", language === "en" ? "." : ",");
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  return {
    /** 04.03.2027 */
    date: (date) => moment(date, "L"),
    /** Do., 04.03.2027 */
    day: (date) => moment(date, "ddd, L"),
    /** An instant in the reader's zone. */
    time: (instant) => moment(instant, "HH:mm"),
    dateTime: (instant) => moment(instant, "L HH:mm"),
    /** 5 minutes ago */
    age: (instant) => dayjs(instant).locale(locale).fromNow(),
    /** 01.03.2027 – 07.03.2027, where one end may be open */
    period: ({ from, to }) => [from, to].map((end) => (end ? moment(end, "L") : "…")).join(" – "),
    /** A timestamp as the clock showed it where it was taken. */
    wallClock: (timestamp) => `${moment(timestamp.slice(0, 10), "L")} ${timestamp.slice(11, 16)}`,
    /** 8 h 30 min */
    duration: (minutes) =>
      t("common.duration", {
        hours: numbers.format(Math.floor(minutes / 60)),
        minutes: minutes % 60,
      }),
    /** 22:30–01:15 (next day) */
    timeSpan: ({ start, end, crossesMidnight }) =>
      `${start ?? "…"}–${end ?? "…"}${crossesMidnight ? ` (${t("common.nextDay")})` : ""}`,
    /** The note for an entry in a night when the clocks change, else "". */
    clockChange: ({ clockShiftMinutes: shift }) =>
      shift
        ? t(shift < 0 ? "common.clocksForward" : "common.clocksBack", { minutes: Math.abs(shift) })
        : "",
    /** 8:30, from minutes */
    hours: sixtieths,
    /** 0:10, from seconds */
    playTime: (seconds) => sixtieths(Math.round(seconds)),
    /** 8,5: every digit, and no grouping */
    decimal,
    /** Like `decimal`, with a zero added where 1,125 could be taken for a thousand and more. */
    quantity: (quantity) => decimal(TWO_WAY_NUMBER.test(quantity) ? `${quantity}0` : quantity),
    /** 1.234,5 */
    number: (value) => numbers.format(value),
    fileSize: (bytes) =>
      bytes < 1e6
        ? t("common.kilobytes", { size: Math.ceil(bytes / 1e3) })
        : t("common.megabytes", { size: numbers.format(bytes / 1e6) }),
  };
}

const FORMATS = Object.fromEntries(
  LANGUAGES.map((language) => [language, createFormats(language)]),
);

/** Dates and numbers as a language writes them. */
export const formatsFor = (language) => FORMATS[language];

/** To about a metre, or null. The decimal point stays in every language, as maps read it. */
export const coordinatesOf = ({ lat, lng }) =>
  [lat, lng].every(Number.isFinite) ? `${lat.toFixed(5)}, ${lng.toFixed(5)}` : null;
