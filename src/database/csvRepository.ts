import type { DatedLine } from '../domain/csv/exportFormat';
import type { SqlConnection } from '../services/database';
import { CONVERSION_FIELDS } from './conversionRepository';

export interface ExportCounts {
  snapshotCount: number;
  lineCount: number;
  transactionCount: number;
}

export interface PositionedLine extends DatedLine {
  position: number;
}

export async function selectExportCounts(
  connection: SqlConnection,
): Promise<ExportCounts> {
  const [counts] = await connection.execute<ExportCounts>(
    `SELECT (SELECT COUNT(*) FROM snapshots) AS snapshotCount,
      (SELECT COUNT(*) FROM snapshot_lines) AS lineCount,
      (SELECT COUNT(*) FROM transactions) AS transactionCount`,
  );
  return counts;
}

/** The lines of all snapshots, oldest first, starting after `cursor`. */
export function selectDatedLines(
  connection: SqlConnection,
  { cursor, limit }: { cursor: PositionedLine | null; limit: number },
): Promise<PositionedLine[]> {
  return connection.execute(
    `SELECT snapshot_lines.id, position, snapshot_id AS snapshotId, date, note, holding_id AS holdingId,
      category_id AS categoryId, kind, label, amount_minor AS amountMinor, currency, ${CONVERSION_FIELDS}
    FROM snapshots
    CROSS JOIN snapshot_lines ON snapshot_id = snapshots.id
    CROSS JOIN categories ON categories.id = category_id
    WHERE (date, position) > (?, ?) ORDER BY date, position LIMIT ?`,
    [cursor?.date ?? '', cursor?.position ?? 0, limit],
  );
}
