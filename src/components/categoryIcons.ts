import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Bitcoin from 'lucide-react-native/icons/bitcoin';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building2 from 'lucide-react-native/icons/building-2';
import Car from 'lucide-react-native/icons/car';
import Coins from 'lucide-react-native/icons/coins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gem from 'lucide-react-native/icons/gem';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Laptop from 'lucide-react-native/icons/laptop';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plane from 'lucide-react-native/icons/plane';
import Repeat from 'lucide-react-native/icons/repeat';
import Sailboat from 'lucide-react-native/icons/sailboat';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sprout from 'lucide-react-native/icons/sprout';
import Ticket from 'lucide-react-native/icons/ticket';
import TramFront from 'lucide-react-native/icons/tram-front';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import Watch from 'lucide-react-native/icons/watch';
import Zap from 'lucide-react-native/icons/zap';
import type { CategoryIcon } from '../domain/category';

export const CATEGORY_ICON_COMPONENTS: Record<CategoryIcon, LucideIcon> = {
  baby: Baby,
  bitcoin: Bitcoin,
  briefcase: Briefcase,
  'building-2': Building2,
  car: Car,
  coins: Coins,
  'credit-card': CreditCard,
  dumbbell: Dumbbell,
  ellipsis: Ellipsis,
  gem: Gem,
  gift: Gift,
  'graduation-cap': GraduationCap,
  'hand-coins': HandCoins,
  'heart-pulse': HeartPulse,
  house: House,
  'key-round': KeyRound,
  landmark: Landmark,
  laptop: Laptop,
  palette: Palette,
  'paw-print': PawPrint,
  'piggy-bank': PiggyBank,
  plane: Plane,
  repeat: Repeat,
  sailboat: Sailboat,
  'shopping-bag': ShoppingBag,
  'shopping-basket': ShoppingBasket,
  sprout: Sprout,
  ticket: Ticket,
  'tram-front': TramFront,
  'trending-up': TrendingUp,
  umbrella: Umbrella,
  'undo-2': Undo2,
  utensils: Utensils,
  wallet: Wallet,
  watch: Watch,
  zap: Zap,
};
