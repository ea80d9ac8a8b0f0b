import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import BellPlus from "lucide-react-native/icons/bell-plus";
import Bookmark from "lucide-react-native/icons/bookmark";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Check from "lucide-react-native/icons/check";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import Download from "lucide-react-native/icons/download";
import ExternalLink from "lucide-react-native/icons/external-link";
import FileText from "lucide-react-native/icons/file-text";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import Newspaper from "lucide-react-native/icons/newspaper";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Share from "lucide-react-native/icons/share";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Sunrise from "lucide-react-native/icons/sunrise";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";
import type { IconName } from "./icon-names";

export const LUCIDE_ICONS: Record<IconName, typeof Bell> = {
  today: Sunrise,
  feed: Newspaper,
  shield: ShieldAlert,
  bell: Bell,
  bellOff: BellOff,
  follow: BellPlus,
  report: FileText,
  search: Search,
  save: Bookmark,
  saved: Bookmark,
  settings: Settings,
  filter: SlidersHorizontal,
  chart: ChartColumn,
  back: ChevronLeft,
  forward: ChevronRight,
  close: X,
  add: Plus,
  share: Share,
  lock: Lock,
  check: Check,
  download: Download,
  offline: WifiOff,
  external: ExternalLink,
  info: Info,
  remove: Trash,
  edit: Pencil,
  passkey: KeyRound,
  clock: Clock,
  warning: TriangleAlert,
  calendar: CalendarDays,
};
