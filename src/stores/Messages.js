import {types} from 'mobx-state-tree';

/** The toasts and the confirmation dialog that are drawn above every screen. */
const Messages = types
  .model('Messages')
  .volatile(() => ({toasts: [], confirmation: null, nextToastId: 1}))
  .views(self => ({
    get toast() {
      return self.toasts[0] ?? null;
    },
  }))
  .actions(self => ({
    /**
     * A toast with an action replaces the others, since the action is only useful at once.
     *
     * @param {{text: string, action?: {label: string, onPress: Function}}} toast
     */
    showToast(toast) {
      const keptToasts = toast.action
        ? []
        : self.toasts.filter(({text}) => text !== toast.text);
      self.toasts = [...keptToasts, {...toast, id: self.nextToastId}];
      self.nextToastId += 1;
    },

    showError(error) {
      if (error.kind !== 'cancelled') {
        self.toasts = [{error, text: error.message, id: self.nextToastId}];
        self.nextToastId += 1;
      }
    },

    dismissToast(id) {
      self.toasts = self.toasts.filter(toast => toast.id !== id);
    },

    /**
     * Resolves with true when the user confirms.
     *
     * @param {{title: string, message?: string, confirmLabel: string, isDestructive?: boolean}} options
     */
    confirm(options) {
      self.confirmation?.resolve(false);
      return new Promise(resolve => {
        self.confirmation = {...options, resolve};
      });
    },

    answerConfirmation(isConfirmed) {
      self.confirmation?.resolve(isConfirmed);
      self.confirmation = null;
    },
  }));

export default Messages;
