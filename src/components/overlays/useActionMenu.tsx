import { View } from 'react-native';

import { tones } from '../../theme';
import type { IconName } from '../Icon';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import { useOverlay } from './OverlayHost';
import Sheet from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  isDestructive?: boolean;
}

/** Shows a sheet of actions; `false` entries are skipped. */
export function useActionMenu() {
  const showOverlay = useOverlay();
  return async (title: string, entries: (MenuAction | false)[]): Promise<void> => {
    const actions = entries.filter((entry) => entry !== false);
    const chosen = await showOverlay<MenuAction>((close) => (
      <Sheet title={title} onDismiss={close}>
        <View>
          {actions.map((action, index) => (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={action.isDestructive ? tones.red.text : undefined}
              leading={
                <IconTile icon={action.icon} tone={action.isDestructive ? 'red' : 'slate'} />
              }
              trailing={null}
              hasDivider={index < actions.length - 1}
              onPress={() => close(action)}
            />
          ))}
        </View>
      </Sheet>
    ));
    await chosen?.onPress();
  };
}
