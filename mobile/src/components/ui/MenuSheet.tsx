import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  actions: MenuAction[];
  /** Also called before the chosen action runs. */
  onClose: () => void;
  /** Shown above the actions. */
  children?: ReactNode;
}

export function MenuSheet({ title, actions, onClose, children }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <ListGroup>
        {actions.map(({ icon, label, onPress, isDestructive }) => (
          <ListRow
            key={label}
            icon={icon}
            title={label}
            isDestructive={isDestructive}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
