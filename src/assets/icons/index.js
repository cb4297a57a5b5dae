import Armchair from './armchair.svg';
import ArrowDown from './arrow-down.svg';
import ArrowLeft from './arrow-left.svg';
import ArrowLeftRight from './arrow-left-right.svg';
import ArrowRight from './arrow-right.svg';
import ArrowUp from './arrow-up.svg';
import ArrowUpToLine from './arrow-up-to-line.svg';
import Ban from './ban.svg';
import Banknote from './banknote.svg';
import BookOpen from './book-open.svg';
import Calendar from './calendar.svg';
import ChartColumn from './chart-column.svg';
import Check from './check.svg';
import ChevronDown from './chevron-down.svg';
import ChevronLeft from './chevron-left.svg';
import ChevronRight from './chevron-right.svg';
import ChevronUp from './chevron-up.svg';
import CircleAlert from './circle-alert.svg';
import CircleCheck from './circle-check.svg';
import Clock from './clock.svg';
import Cloud from './cloud.svg';
import CloudOff from './cloud-off.svg';
import CloudUpload from './cloud-upload.svg';
import Coins from './coins.svg';
import CreditCard from './credit-card.svg';
import Delete from './delete.svg';
import Divide from './divide.svg';
import Download from './download.svg';
import Ellipsis from './ellipsis.svg';
import Eye from './eye.svg';
import EyeOff from './eye-off.svg';
import Flame from './flame.svg';
import GripVertical from './grip-vertical.svg';
import HandCoins from './hand-coins.svg';
import Info from './info.svg';
import KeyRound from './key-round.svg';
import LayoutGrid from './layout-grid.svg';
import ListFilter from './list-filter.svg';
import Lock from './lock.svg';
import LogOut from './log-out.svg';
import Menu from './menu.svg';
import Merge from './merge.svg';
import Minus from './minus.svg';
import Pencil from './pencil.svg';
import Percent from './percent.svg';
import Plus from './plus.svg';
import Printer from './printer.svg';
import ReceiptText from './receipt-text.svg';
import Repeat from './repeat.svg';
import RotateCcw from './rotate-ccw.svg';
import Search from './search.svg';
import Send from './send.svg';
import Settings from './settings.svg';
import Share2 from './share-2.svg';
import ShoppingBag from './shopping-bag.svg';
import Split from './split.svg';
import Tag from './tag.svg';
import Trash from './trash.svg';
import TriangleAlert from './triangle-alert.svg';
import Undo2 from './undo-2.svg';
import User from './user.svg';
import Users from './users.svg';
import Utensils from './utensils.svg';
import Wallet from './wallet.svg';
import X from './x.svg';

/** Lucide icons, by their Lucide names. */
export const icons = {
  armchair: Armchair,
  'arrow-down': ArrowDown,
  'arrow-left': ArrowLeft,
  'arrow-left-right': ArrowLeftRight,
  'arrow-right': ArrowRight,
  'arrow-up': ArrowUp,
  'arrow-up-to-line': ArrowUpToLine,
  ban: Ban,
  banknote: Banknote,
  'book-open': BookOpen,
  calendar: Calendar,
  'chart-column': ChartColumn,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'circle-alert': CircleAlert,
  'circle-check': CircleCheck,
  clock: Clock,
  cloud: Cloud,
  'cloud-off': CloudOff,
  'cloud-upload': CloudUpload,
  coins: Coins,
  'credit-card': CreditCard,
  delete: Delete,
  divide: Divide,
  download: Download,
  ellipsis: Ellipsis,
  eye: Eye,
  'eye-off': EyeOff,
  flame: Flame,
  'grip-vertical': GripVertical,
  'hand-coins': HandCoins,
  info: Info,
  'key-round': KeyRound,
  'layout-grid': LayoutGrid,
  'list-filter': ListFilter,
  lock: Lock,
  'log-out': LogOut,
  menu: Menu,
  merge: Merge,
  minus: Minus,
  pencil: Pencil,
  percent: Percent,
  plus: Plus,
  printer: Printer,
  'receipt-text': ReceiptText,
  repeat: Repeat,
  'rotate-ccw': RotateCcw,
  search: Search,
  send: Send,
  settings: Settings,
  'share-2': Share2,
  'shopping-bag': ShoppingBag,
  split: Split,
  tag: Tag,
  trash: Trash,
  'triangle-alert': TriangleAlert,
  'undo-2': Undo2,
  user: User,
  users: Users,
  utensils: Utensils,
  wallet: Wallet,
  x: X,
};
