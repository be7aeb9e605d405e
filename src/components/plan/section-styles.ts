import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import ContactIcon from 'lucide-react-native/icons/contact';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import StickyNoteIcon from 'lucide-react-native/icons/sticky-note';

import type { IconStyle } from '@/components/ui';

export const SECTION_STYLES = {
  schedule: { icon: CalendarClockIcon, color: 'category-1' },
  contacts: { icon: ContactIcon, color: 'category-2' },
  documents: { icon: FileTextIcon, color: 'category-4' },
  notes: { icon: StickyNoteIcon, color: 'category-3' },
  checklists: { icon: ListChecksIcon, color: 'category-1' },
} satisfies Record<string, IconStyle>;

export type PlanSection = keyof typeof SECTION_STYLES;
