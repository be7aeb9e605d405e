import type { ReactNode } from 'react';

import { RowGroup } from '../card';
import { type IconStyle, IconTile } from '../icon';
import { ListRow } from '../list-row';
import { Sheet, SheetContent, type SheetState } from './sheet';

export type SheetAction = IconStyle & { label: string; description?: string; onPress: () => void };

type ActionSheetProps = SheetState & { title: string; actions: readonly SheetAction[] };

export function ActionSheet({ isOpen, onClose, title, actions }: ActionSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title={title}>
        <RowGroup>
          {actions.map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              leading={<IconTile icon={action.icon} color={action.color} />}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
        </RowGroup>
      </SheetContent>
    </Sheet>
  );
}
