import type { SnapshotLineRecord } from '../snapshot';

type HoldingFields = Pick<
  SnapshotLineRecord,
  'categoryId' | 'label' | 'currency'
>;

/** Gives lines with equal category, label and currency one `holdingId`, in stored and imported snapshots alike. */
export interface HoldingIndex {
  addStoredLine(line: HoldingFields & { holdingId: string }): void;
  /** Takes the lines of one snapshot, in which no two may share a `holdingId`. */
  assignHoldingIds<Line extends HoldingFields>(
    lines: Line[],
  ): (Line & { holdingId: string })[];
}

function toHoldingKey({ categoryId, label, currency }: HoldingFields): string {
  return JSON.stringify([categoryId, label, currency]);
}

export function createHoldingIndex(createId: () => string): HoldingIndex {
  const idsByKey = new Map<string, Set<string>>();

  function getKnownIds(line: HoldingFields): Set<string> {
    const key = toHoldingKey(line);
    const ids = idsByKey.get(key) ?? new Set();
    idsByKey.set(key, ids);
    return ids;
  }

  return {
    addStoredLine(line) {
      getKnownIds(line).add(line.holdingId);
    },
    assignHoldingIds(lines) {
      const usedIds = new Set<string>();
      return lines.map(line => {
        const knownIds = getKnownIds(line);
        const holdingId =
          [...knownIds].find(id => !usedIds.has(id)) ?? createId();
        knownIds.add(holdingId);
        usedIds.add(holdingId);
        return { ...line, holdingId };
      });
    },
  };
}
