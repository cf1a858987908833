import type { Database } from '../database/database';
import { getToday, type CalendarDate } from '../domain/calendarDate';
import type { Services } from '../services/services';

export interface OperationContext {
  services: Services;
  database: Database;
}

export type Operation<Input, Result> = (
  context: OperationContext,
  input: Input,
) => Promise<Result>;

export function getCurrentDate({
  services: { clock },
}: Pick<OperationContext, 'services'>): CalendarDate {
  return getToday(clock.getNow(), clock.getTimeZone());
}

export function getCurrentTimestamp({ services }: OperationContext): string {
  return services.clock.getNow().toISOString();
}
