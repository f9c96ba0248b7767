import ArrowLeft from 'lucide-static/icons/arrow-left.svg';
import ArrowRight from 'lucide-static/icons/arrow-right.svg';
import ArrowUp from 'lucide-static/icons/arrow-up.svg';
import Check from 'lucide-static/icons/check.svg';
import ChevronLeft from 'lucide-static/icons/chevron-left.svg';
import ChevronRight from 'lucide-static/icons/chevron-right.svg';
import Flag from 'lucide-static/icons/flag.svg';
import History from 'lucide-static/icons/scroll-text.svg';
import Hourglass from 'lucide-static/icons/hourglass.svg';
import Info from 'lucide-static/icons/info.svg';
import Lightbulb from 'lucide-static/icons/lightbulb.svg';
import Lock from 'lucide-static/icons/lock.svg';
import Pause from 'lucide-static/icons/pause.svg';
import Plus from 'lucide-static/icons/plus.svg';
import Route from 'lucide-static/icons/route.svg';
import Search from 'lucide-static/icons/search.svg';
import Sliders from 'lucide-static/icons/sliders-horizontal.svg';
import Tablet from 'lucide-static/icons/tablet.svg';
import Trash from 'lucide-static/icons/trash.svg';
import Warning from 'lucide-static/icons/triangle-alert.svg';
import Users from 'lucide-static/icons/users.svg';
import Cross from 'lucide-static/icons/x.svg';
import landmarkIcons from './landmarks';
import Logo from './logo.svg';

/** The SVG registry that common/Icon reads. */
export default {
  ...landmarkIcons,
  arrow_left: ArrowLeft,
  arrow_right: ArrowRight,
  arrow_up: ArrowUp,
  check: Check,
  chevron_left: ChevronLeft,
  chevron_right: ChevronRight,
  cross: Cross,
  flag: Flag,
  history: History,
  hourglass: Hourglass,
  info: Info,
  lightbulb: Lightbulb,
  lock: Lock,
  logo: Logo,
  pause: Pause,
  plus: Plus,
  route: Route,
  search: Search,
  sliders: Sliders,
  tablet: Tablet,
  trash: Trash,
  users: Users,
  warning: Warning,
};
