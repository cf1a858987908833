import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';

/** What Premium unlocks. The Paywall and the consent dialog each have a text for every `key`. */
export const AI_FEATURES = [
  { key: 'text', icon: TextAlignStart, color: 'violet' },
  { key: 'voice', icon: Mic, color: 'cyan' },
  { key: 'summaries', icon: Sparkles, color: 'green' },
] as const;
