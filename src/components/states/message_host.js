import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {Dialog, Portal, Snackbar} from 'react-native-paper';
import {useErrorAction} from '../../hooks/use_error_action';
import {useStore} from '../../hooks/use_store';
import {RADIUS} from '../../theme/tokens';
import {getErrorText} from '../../utils/error_descriptions';
import Button from '../controls/button';
import Text from '../text';

const TOAST_DURATION_MS = {plain: 4000, important: 8000};
// Clears the tab bar with an action bar above it.
const TOAST_BOTTOM_OFFSET = 116;

const Toast = observer(function Toast({toast}) {
  const {messages} = useStore();
  const errorAction = useErrorAction(toast.error);
  const action = toast.action ?? errorAction;
  const text = toast.error ? getErrorText(toast.error) : toast.text;

  // Snackbar is a live region, which only Android announces.
  useEffect(() => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  return (
    <Snackbar
      visible
      duration={
        TOAST_DURATION_MS[action || toast.error ? 'important' : 'plain']
      }
      action={action}
      onDismiss={() => messages.dismissToast(toast.id)}
      wrapperStyle={styles.toastPosition}
      style={styles.toast}>
      {text}
    </Snackbar>
  );
});

function ConfirmationDialog({confirmation, onAnswer}) {
  const {title, message, confirmLabel, isDestructive} = confirmation;

  // The keyboard would cover the buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
        <ScrollView
          role="alertdialog"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <Text variant="section" role="heading">
            {title}
          </Text>
          {Boolean(message) && <Text color="muted">{message}</Text>}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
            style={styles.confirm}
          />
          <Button label="Cancel" onPress={() => onAnswer(false)} />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

/** Draws the Messages store. */
function MessageHost() {
  const {messages} = useStore();
  const {toast, confirmation} = messages;
  return (
    <>
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.toastArea]}>
        <View style={styles.toastArea}>
          {toast && <Toast key={toast.id} toast={toast} />}
        </View>
      </KeyboardAvoidingView>
      {confirmation && (
        <ConfirmationDialog
          confirmation={confirmation}
          onAnswer={messages.answerConfirmation}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toastArea: {flex: 1, pointerEvents: 'box-none'},
  toastPosition: {bottom: TOAST_BOTTOM_OFFSET},
  toast: {borderRadius: RADIUS.control, marginHorizontal: 12},
  dialog: {borderRadius: RADIUS.card, maxHeight: '90%'},
  content: {gap: 8, paddingBottom: 24, paddingHorizontal: 24},
  confirm: {marginTop: 12},
});

export default observer(MessageHost);
