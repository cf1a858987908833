import Layers from 'lucide-react-native/icons/layers';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { IconBadge } from '../../components/IconBadge';
import type { RecordType } from '../../domain/csv/exportFormat';

export interface RecordTypeBadgeProps {
  recordType: RecordType;
}

const BADGES = {
  snapshots: { icon: Layers, color: 'violet' },
  transactions: { icon: ReceiptText, color: 'cyan' },
} as const;

export function RecordTypeBadge({
  recordType,
}: RecordTypeBadgeProps): ReactElement {
  return <IconBadge {...BADGES[recordType]} />;
}
