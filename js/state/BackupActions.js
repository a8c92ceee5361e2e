import {refreshStatuses} from '../rules/Countdown';
import {backedUp, decodeBackup, encodeBackup} from '../storage/Backup';
import {exceeds} from '../storage/Format';
import {limits} from '../tables/Limits';
import {wording} from '../Wording';

function replaceAll(current, data, context) {
  const settings = {...data.settings, askedToNotify: current.settings.askedToNotify};
  return {changes: {...data, settings, ...refreshStatuses(data, null, context).changes}};
}

const filesAtOnce = 10;

// Maps each [id, value] through a file operation. A failure waits for its batch, so that no write outlives the clean-up.
async function mapFiles(entries, operation, onProgress) {
  const results = new Map();
  for (let done = 0; done < entries.length; done += filesAtOnce) {
    const batch = entries.slice(done, done + filesAtOnce).map(async ([id, value]) => {
      results.set(id, await operation(value));
      onProgress(results.size / entries.length);
    });
    await Promise.allSettled(batch);
    await Promise.all(batch);
  }
  return results;
}

// Both actions report their share done to `onProgress`, and resolve with `error`, a message, if they fail.
export function createBackupActions({services, collections, prompts, photos, queue, reminders, once}) {
  const {backupErrors, refusals} = wording;

  async function exportBackup(onProgress) {
    const {data, lock} = await queue.read((state) => ({data: state, lock: collections.lockOn(backedUp)}));
    if (lock) {
      return {error: refusals[lock]};
    }
    const names = data.products.filter(({photoUri}) => photoUri).map(({id, photoUri}) => [id, photoUri]);
    const pictures = await mapFiles(names, services.photoFiles.read, onProgress);
    const text = encodeBackup(data, pictures, new Date(services.clock.now()).toISOString());
    if (exceeds(text, limits.backupBytes)) {
      return {error: backupErrors.tooLargeToExport};
    }
    return {shared: await services.sharing.shareFile(`limbal-backup-${data.today}.json`, text)};
  }

  async function readBackup() {
    const file = await services.documents.pick();
    if (!file) {
      return null;
    }
    try {
      return file.size > limits.backupBytes ? {problem: 'tooLarge'} : decodeBackup(await file.readText());
    } finally {
      await Promise.allSettled([file.release()]);
    }
  }

  // Photos go in under new names first, so the old data and its photos are whole until the one write.
  const apply = (backup, onProgress) =>
    photos.adding(async ({fromBase64}) => {
      const names = await mapFiles([...backup.photos], fromBase64, onProgress);
      const products = backup.data.products.map((product) => ({...product, photoUri: names.get(product.id) ?? null}));
      return queue.run(replaceAll, {...backup.data, products});
    });

  async function restoreBackup(onProgress) {
    const backup = await readBackup();
    if (backup?.problem) {
      return {error: backup.part ? backupErrors.damaged(backup.part) : backupErrors[backup.problem]};
    }
    if (!backup || !(await prompts.ask(await queue.read((state) => wording.restoreQuestion(backup, state))))) {
      return {};
    }
    const outcome = await apply(backup, onProgress);
    if (outcome.refused) {
      return {error: refusals[outcome.refused]};
    }
    prompts.notify(wording.done.restored);
    if (backup.data.pairs.length > 0 || backup.data.settings.caseReminderOn) {
      reminders.requestPermissionOnce();
    }
    return outcome;
  }

  return {
    exportBackup: (onProgress) =>
      once('backup', () => exportBackup(onProgress).catch(() => ({error: backupErrors.notExported}))),
    restoreBackup: (onProgress) =>
      once('backup', () => restoreBackup(onProgress).catch(() => ({error: backupErrors.notRead}))),
  };
}
