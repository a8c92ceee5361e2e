import {record} from './Records';

export const sharing = {
  async shareText(text) {
    record('shares', {text});
    // A browser may refuse the clipboard. The dev panel shows the text either way.
    await navigator.clipboard.writeText(text).catch(() => {});
    return true;
  },
  async shareFile(name, text) {
    record('shares', {name});
    const href = URL.createObjectURL(new Blob([text], {type: 'application/json'}));
    Object.assign(document.createElement('a'), {href, download: name}).click();
    URL.revokeObjectURL(href);
    return true;
  },
};
