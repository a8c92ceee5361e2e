const holders = ['products', 'scans'];

// Ample for the largest lens on a screen, and small enough for a backup to hold hundreds.
const storedSide = 720;

const namesIn = (data) => new Set(holders.flatMap((holder) => data[holder].map((record) => record.photoUri)));

// Photo files are added before the write that names them, and removed after the write that drops them.
export function createPhotos({services: {photoFiles, imageEditor}, collections, newId}) {
  // A file that will not go is only wasted space, and the next launch sweeps it up.
  const remove = (names) => Promise.allSettled(names.map((name) => photoFiles.remove(name)));

  // The system clears its own cache in time, so a file that will not go is no error.
  const dropTemporary = (uri) => photoFiles.dropTemporary(uri).catch(() => {});

  const removeUnused = (names, data) => {
    const used = namesIn(data);
    return remove(names.filter((name) => name !== null && !used.has(name)));
  };

  return {
    dropTemporary,

    // Calls `write` with the means to add files, and takes them back unless it reports changes.
    async adding(write) {
      const added = [];
      const add = async (save) => {
        const name = `${newId()}.jpg`;
        added.push(name);
        await save(name);
        return name;
      };
      const outcome = await write({
        fromBase64: (base64) => add((name) => photoFiles.write(name, base64)),
        fromTemporary: (uri) =>
          add(async (name) => {
            const scaled = await imageEditor.render(uri, {maxSide: storedSide});
            await photoFiles.copyIn(scaled.uri, name).finally(() => dropTemporary(scaled.uri));
          }),
      }).catch(() => ({refused: 'photoFailed'}));
      if (!outcome.changes) {
        await remove(added);
      }
      return outcome;
    },

    async removeDropped(before, after) {
      if (holders.some((holder) => before[holder] !== after[holder])) {
        await removeUnused([...namesIn(before)], after);
      }
    },

    // Records that could not be read may still name photos, so nothing is swept while there are any.
    // Rejects if a file stays, because "Delete all data" has to say so.
    async sweep(data) {
      if (!collections.lockOn(holders) && (await collections.setAsideKeys(holders)).length === 0) {
        const results = await removeUnused(await photoFiles.list(), data);
        const failure = results.find(({status}) => status === 'rejected');
        if (failure) {
          throw failure.reason;
        }
      }
    },
  };
}
