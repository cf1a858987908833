import { getToday, type CalendarDate } from '../domain/calendarDate';
import { useServices } from './useServices';

/** Returns a function that gives the date of an ISO `timestamp` in the phone's time zone. */
export function useLocalDate(): (timestamp: string) => CalendarDate {
  const { clock } = useServices();
  return timestamp => getToday(new Date(timestamp), clock.getTimeZone());
}
