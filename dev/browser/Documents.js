const toDocument = (file) => ({size: file.size, readText: () => file.text(), release: async () => {}});

export const documents = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {type: 'file', accept: '.json,application/json'});
      input.addEventListener('change', () => resolve(toDocument(input.files[0])));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    }),
};
