import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Book from 'lucide-react-native/icons/book';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Calculator from 'lucide-react-native/icons/calculator';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Coins from 'lucide-react-native/icons/coins';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import Gavel from 'lucide-react-native/icons/gavel';
import Globe from 'lucide-react-native/icons/globe';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Library from 'lucide-react-native/icons/library';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Minus from 'lucide-react-native/icons/minus';
import Monitor from 'lucide-react-native/icons/monitor';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Puzzle from 'lucide-react-native/icons/puzzle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import Scale from 'lucide-react-native/icons/scale';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

/** The icon of each concept, so that a concept looks the same on every screen. */
export const ICONS = {
  home: House,
  subjects: Library,
  mockExams: Timer,
  statistics: ChartColumn,
  account: User,
  back: ChevronLeft,
  forward: ChevronRight,
  expand: ChevronDown,
  collapse: ChevronUp,
  close: X,
  check: Check,
  unselected: Circle,
  selected: CircleCheck,
  unchecked: Square,
  checked: SquareCheck,
  wrong: CircleX,
  error: CircleAlert,
  information: Info,
  search: Search,
  noResults: SearchX,
  download: Download,
  downloads: HardDriveDownload,
  delete: Trash2,
  edit: Pencil,
  sync: RefreshCw,
  synced: CloudCheck,
  offline: CloudOff,
  unsent: CloudUpload,
  syncError: CloudAlert,
  resume: Play,
  review: Repeat,
  errorNotebook: NotebookPen,
  guide: BookOpen,
  quickCheck: Zap,
  exercises: ListChecks,
  locked: Lock,
  premium: Sparkles,
  strikeOut: Scissors,
  undo: Undo2,
  document: FileText,
  externalLink: ExternalLink,
  note: StickyNote,
  report: Flag,
  time: Clock,
  mark: Bookmark,
  marked: BookmarkCheck,
  answerSheet: LayoutGrid,
  pace: Gauge,
  calendar: Calendar,
  decrease: Minus,
  increase: Plus,
  reminder: Bell,
  appearance: SunMoon,
  signOut: LogOut,
  email: Mail,
  privacy: ShieldCheck,
  filter: SlidersHorizontal,
  celebration: PartyPopper,
  goal: Target,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
  annulled: Ban,
  missingFigure: ImageOff,

  // The contract's `SUBJECT_ICONS`.
  book: Book,
  language: Languages,
  calculator: Calculator,
  logic: Puzzle,
  computer: Monitor,
  government: Landmark,
  law: Scale,
  gavel: Gavel,
  management: Briefcase,
  finance: Coins,
  globe: Globe,
  health: HeartPulse,
  science: FlaskConical,
  security: Shield,
};

export type IconName = keyof typeof ICONS;
