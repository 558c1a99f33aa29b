import {useState} from 'react';
import {Modal, Pressable, View} from 'react-native';
import ListRow from '../../src/components/cells/list_row';
import {RADIUS} from '../../src/theme/tokens';
import {createThemedStyles} from '../../src/theme/use_theme';

/** Stands in for the platform's menu. A long press is a context menu event here. */
export default function Menu({label, actions, opensOnLongPress, children}) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function openFromContextMenu(event) {
    event.preventDefault();
    setIsOpen(true);
  }

  return (
    <>
      {opensOnLongPress ? (
        <View onContextMenu={openFromContextMenu}>{children}</View>
      ) : (
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => setIsOpen(true)}>
          {children}
        </Pressable>
      )}
      {isOpen && (
        <Modal transparent onRequestClose={() => setIsOpen(false)}>
          <Pressable style={styles.backdrop} onPress={() => setIsOpen(false)}>
            <View role="menu" style={styles.menu}>
              {actions.map(action => (
                <ListRow
                  key={action.title}
                  role="menuitem"
                  title={action.title}
                  titleColor={action.isDestructive ? 'danger' : 'text'}
                  disabled={action.isDisabled}
                  trailing={null}
                  onPress={() => {
                    setIsOpen(false);
                    action.onPress();
                  }}
                />
              ))}
            </View>
          </Pressable>
        </Modal>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    alignItems: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.3)',
    flex: 1,
    justifyContent: 'center',
  },
  menu: {
    backgroundColor: colors.bar,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    width: 260,
  },
}));
