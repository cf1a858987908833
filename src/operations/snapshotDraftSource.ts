import { selectSnapshot } from '../database/snapshotRepository';
import type { CalendarDate } from '../domain/calendarDate';
import { requireRecord } from '../domain/ledgerError';
import type { DraftSource } from '../domain/snapshotDraft';
import { getCurrentDate, type OperationContext } from './context';
import {
  getPreviousSnapshot,
  getSnapshotIdByDate,
  getSnapshotTemplate,
} from './snapshotQueries';

export interface DraftSourceQuery {
  /** Absent for a new snapshot. */
  snapshotId?: string;
  /** By default the saved snapshot's date, or today. */
  date?: CalendarDate;
}

export async function getDraftSource(
  context: OperationContext,
  { snapshotId, date: requestedDate }: DraftSourceQuery,
): Promise<DraftSource> {
  const savedSnapshot = snapshotId
    ? requireRecord(
        await context.database.read(connection =>
          selectSnapshot(connection, snapshotId),
        ),
        snapshotId,
      )
    : null;
  const date = requestedDate ?? savedSnapshot?.date ?? getCurrentDate(context);
  const [referenceSnapshot, idOnDate] = await Promise.all([
    savedSnapshot
      ? getPreviousSnapshot(context, { id: savedSnapshot.id, date })
      : getSnapshotTemplate(context, date),
    getSnapshotIdByDate(context, date),
  ]);
  return {
    date,
    savedSnapshot,
    referenceSnapshot,
    conflictingSnapshotId: idOnDate === snapshotId ? null : idOnDate,
  };
}
