import BedDoubleIcon from 'lucide-react-native/icons/bed-double';
import CarIcon from 'lucide-react-native/icons/car';
import PlaneIcon from 'lucide-react-native/icons/plane';
import TrainFrontIcon from 'lucide-react-native/icons/train-front';

import type { IconStyle } from '@/components/ui';
import type { TravelSegment } from '@/types/travel';

export const SEGMENT_STYLES: Record<TravelSegment['type'], IconStyle> = {
  flight: { icon: PlaneIcon, color: 'category-2' },
  hotel: { icon: BedDoubleIcon, color: 'category-4' },
  car: { icon: CarIcon, color: 'category-3' },
  ground: { icon: TrainFrontIcon, color: 'category-1' },
};
