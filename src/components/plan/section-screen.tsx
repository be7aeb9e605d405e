import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '@/components/ui';
import { t } from '@/lib/i18n';

import { type PlanSection, SECTION_STYLES } from './section-styles';

type SectionScreenProps = {
  section: PlanSection;
  isEmpty: boolean;
  onAdd: () => void;
  /** Further actions for the empty state. */
  emptyActions?: ReactNode;
  children: ReactNode;
};

/** The header, add button and empty state that the Plan sections share. */
export function SectionScreen({
  section,
  isEmpty,
  onAdd,
  emptyActions,
  children,
}: SectionScreenProps): ReactNode {
  const addButtonProps = { icon: PlusIcon, label: t(`${section}.add`), onPress: onAdd };
  return (
    <Screen>
      <ScreenHeader
        title={t(`${section}.title`)}
        action={!isEmpty && <IconButton variant="primary" {...addButtonProps} />}
      />
      {isEmpty ? (
        <EmptyState
          {...SECTION_STYLES[section]}
          title={t(`${section}.empty.title`)}
          message={t(`${section}.empty.message`)}
        >
          <Button {...addButtonProps} />
          {emptyActions}
        </EmptyState>
      ) : (
        <ScreenScrollView>{children}</ScreenScrollView>
      )}
    </Screen>
  );
}
