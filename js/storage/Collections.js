import {limits} from '../tables/Limits';
import {byteLength, decodeCollection, encodeCollection, exceeds} from './Format';
import {collectionNames, emptyCollection} from './Schemas';

const setAsidePrefix = 'setAside/';
const toldOfNewerKey = 'toldOfNewer';

// The app's data on disk, one key per collection. Calls must not overlap; the action queue sees to that.
export function createCollections(storage, newId) {
  // A collection that is not wholly in memory must not be written. The reason is 'unreadable' or 'newer'.
  const locks = new Map(collectionNames.map((name) => [name, 'unreadable']));

  async function readOne(name) {
    let value = emptyCollection(name);
    try {
      const text = await storage.getItem(name);
      const decoded = decodeCollection(name, text);
      value = decoded.value;
      if (decoded.problem === 'damaged') {
        await storage.setMany({[`${setAsidePrefix}${name}/${newId()}`]: text, [name]: encodeCollection(value)});
      }
      if (decoded.problem === 'newer') {
        locks.set(name, 'newer');
      } else {
        locks.delete(name);
      }
      return {name, ...decoded};
    } catch {
      return {name, value, problem: 'unreadable'};
    }
  }

  // Newer data stays as it is, so without a marker its notice would return at every launch.
  async function isNewsOf(newer) {
    const names = newer.map(({name}) => name).join();
    const told = await storage.getItem(toldOfNewerKey).catch(() => null);
    await storage.setMany({[toldOfNewerKey]: names}).catch(() => {});
    return told !== names;
  }

  return {
    lockOn: (names) => names.map((name) => locks.get(name)).find(Boolean),

    // Reads whatever has not been read yet: everything at launch, and later whatever failed.
    async readMissing() {
      const results = await Promise.all(
        collectionNames.filter((name) => locks.get(name) === 'unreadable').map(readOne),
      );
      const newer = results.filter(({problem}) => problem === 'newer');
      const tellOfNewer = newer.length > 0 && (await isNewsOf(newer));
      return {
        values: Object.fromEntries(results.map(({name, value}) => [name, value])),
        problems: results.filter(({problem}) => problem && (problem !== 'newer' || tellOfNewer)),
      };
    },

    // All or nothing. Gives the reason for a refusal, or null once the changes are on disk.
    // `erasing` is the wearer's own "Delete all data", the one write that may replace a locked collection.
    async write(changes, before, {erasing}) {
      const names = Object.keys(changes);
      const lock = this.lockOn(names);
      if (lock && !erasing) {
        return lock;
      }
      const texts = Object.fromEntries(names.map((name) => [name, encodeCollection(changes[name])]));
      const outgrows = (name) =>
        exceeds(texts[name], limits.collectionBytes) &&
        exceeds(texts[name], byteLength(encodeCollection(before[name])));
      if (names.some(outgrows)) {
        return 'full';
      }
      try {
        await storage.setMany(texts);
      } catch {
        return 'writeFailed';
      }
      names.forEach((name) => locks.delete(name));
      return null;
    },

    async setAsideKeys(names) {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => names.some((name) => key.startsWith(`${setAsidePrefix}${name}/`)));
    },

    async removeSetAside(names) {
      await storage.removeMany([toldOfNewerKey, ...(await this.setAsideKeys(names))]);
    },
  };
}
