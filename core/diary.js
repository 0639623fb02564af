// What an athlete did and has planned, day by day.
import { addDays, addMonths, dayRange, startOfMonth, startOfWeek } from './days.js';

/** The month around `date` as weeks from Monday to Sunday, with null for other months' days. */
export const monthGrid = (date) => {
    const first = startOfMonth(date);
    const last = addDays(addMonths(first, 1), -1);
    return dayRange(startOfWeek(first), last)
        .filter((_, index) => index % 7 === 0)
        .map((monday) =>
            dayRange(monday, addDays(monday, 6)).map((day) =>
                day >= first && day <= last ? day : null,
            ),
        );
};
