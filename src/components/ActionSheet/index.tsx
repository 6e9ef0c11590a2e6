import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  onPress(): unknown;
  isDestructive?: boolean;
}

export interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  actions: SheetAction[];
  onClose(): void;
}

/** A menu. The chosen action runs after the sheet has closed, so keep the sheet mounted. */
export function ActionSheet({
  isVisible,
  title,
  actions,
  onClose,
}: ActionSheetProps): ReactElement {
  const chosenAction = useRef<SheetAction | null>(null);

  function runChosenAction(): void {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onHidden={runChosenAction}
    >
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            icon={action.icon}
            title={action.label}
            subtitle={action.description}
            isDestructive={action.isDestructive}
            trailing={null}
            onPress={() => {
              chosenAction.current = action;
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -sizes.gutter },
});
