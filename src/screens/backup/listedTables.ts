import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Layers from 'lucide-react-native/icons/layers';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tags from 'lucide-react-native/icons/tags';

/** The tables whose counts the user sees. Snapshot lines count as part of their snapshots. */
export const LISTED_TABLES = [
  { table: 'snapshots', icon: Layers },
  { table: 'transactions', icon: ReceiptText },
  { table: 'series', icon: Repeat },
  { table: 'categories', icon: Tags },
  { table: 'rates', icon: ArrowLeftRight },
  { table: 'summaries', icon: Sparkles },
] as const;
