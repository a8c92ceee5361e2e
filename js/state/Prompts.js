// The toast and the dialog. There is at most one of each.
export function createPrompts(store) {
  let toasts = 0;

  function dismissToast(id) {
    if (store.getState().toast?.id === id) {
      store.setState({toast: null});
    }
  }

  function answer(choice) {
    const {question} = store.getState();
    if (question) {
      store.setState({question: null});
      question.resolve(choice);
    }
  }

  return {
    notify: (text, {tone = 'plain', undo} = {}) => store.setState({toast: {id: ++toasts, text, tone, undo}}),
    dismissToast,

    // An undo lives in its toast, so it can run at most once.
    async undo(id) {
      const {toast} = store.getState();
      dismissToast(id);
      const outcome = toast?.id === id && toast.undo ? await toast.undo() : {refused: 'gone'};
      // The failure's toast says to try again, so it carries the undo on.
      if (outcome.refused === 'writeFailed') {
        store.setState(({toast: failure}) => ({toast: {...failure, undo: toast.undo}}));
      }
      return outcome;
    },

    // Resolves with true for the confirm button, false for the other one, and null if dismissed.
    ask(question) {
      answer(null);
      return new Promise((resolve) => store.setState({question: {...question, resolve}}));
    },
    answer,
  };
}
