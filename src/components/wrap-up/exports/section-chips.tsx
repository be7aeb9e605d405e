import CheckIcon from 'lucide-react-native/icons/check';
import InfoIcon from 'lucide-react-native/icons/info';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { Selection } from '@/components/shared/use-selection';
import { Banner, Chip, ChipGroup } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { SheetOption } from '@/lib/reports/event-sheet';

type SectionChipsProps = {
  sections: readonly SheetOption[];
  selection: Selection<SheetOption>;
  isSheetEmpty: boolean;
};

export function SectionChips({ sections, selection, isSheetEmpty }: SectionChipsProps): ReactNode {
  const isSelected = (option: SheetOption): boolean => selection.values.includes(option);
  const options: readonly SheetOption[] = isSelected('travel')
    ? [...sections, 'confirmationCodes']
    : sections;
  return (
    <>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={t(`sheet.options.${option}`)}
            icon={isSelected(option) ? CheckIcon : PlusIcon}
            isSelected={isSelected(option)}
            onPress={() => selection.toggleValue(option)}
          />
        ))}
      </ChipGroup>
      {isSheetEmpty && (
        <Banner
          icon={InfoIcon}
          tone="neutral"
          title={sections.some(isSelected) ? t('sheet.noContent') : t('sheet.noSelection')}
        />
      )}
    </>
  );
}
