import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTheme } from './theme/Theme';
import type { Colors } from './theme/tokens';

const ICONS = {
  alert: TriangleAlert,
  book: BookOpen,
  check: Check,
  clock: Clock,
  close: X,
  copy: Copy,
  down: ChevronDown,
  left: ChevronLeft,
  order: ArrowUpDown,
  right: ChevronRight,
  search: Search,
  share: Share,
  star: Star,
  up: ChevronUp,
};

export type IconName = keyof typeof ICONS;

export interface IconProps {
  name: IconName;
  tone?: keyof Colors;
  size?: number;
  filled?: boolean;
}

export function Icon({
  name,
  tone = 'text',
  size = 22,
  filled = false,
}: IconProps): ReactElement {
  const color = useTheme().colors[tone];
  const Shape = ICONS[name];
  return (
    <Shape
      aria-hidden
      color={color}
      fill={filled ? color : 'none'}
      size={size}
      strokeWidth={1.8}
    />
  );
}
