import { createContext, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { ListGroup } from '../components/Card';
import { type IconComponent, IconTile } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  /** Runs as the menu closes. */
  onPress: () => unknown;
}

interface Menu {
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
}

interface MenuApi {
  showMenu: (menu: Menu) => void;
}

const MenuContext = createContext<MenuApi | null>(null);

export function useMenu(): MenuApi {
  return useRequiredContext(MenuContext, 'UiProvider');
}

export function MenuProvider({ children }: { children: ReactNode }): ReactElement {
  const [menu, setMenu] = useState<Menu | null>(null);
  const api = useMemo(() => ({ showMenu: setMenu }), []);

  function runAction(action: MenuAction): void {
    setMenu(null);
    action.onPress();
  }

  return (
    <MenuContext value={api}>
      {children}
      {menu && (
        <Sheet title={menu.title} subtitle={menu.subtitle} onClose={() => setMenu(null)}>
          <ListGroup>
            {menu.actions.map(action => (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.description}
                accessibilityLabel={action.label}
                titleTone={action.isDestructive ? 'destructive' : 'default'}
                leading={
                  <IconTile
                    icon={action.icon}
                    tone={action.isDestructive ? 'destructive' : 'accent'}
                  />
                }
                onPress={() => runAction(action)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </MenuContext>
  );
}
