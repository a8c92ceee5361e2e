export const findById = (records, id) => records.find((record) => record.id === id);

export const replaceById = (records, next) => records.map((record) => (record.id === next.id ? next : record));

export const removeById = (records, id) => records.filter((record) => record.id !== id);

export const sumOf = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);

export function groupBy(items, keyOf) {
  const groups = new Map();
  items.forEach((item) => {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
}

// Ascending by each key in turn. Keys are numbers, booleans or text.
export function sortBy(items, ...keys) {
  const compare = (a, b) => {
    const at = a.values.findIndex((value, index) => value !== b.values[index]);
    return at < 0 ? a.position - b.position : a.values[at] < b.values[at] ? -1 : 1;
  };
  return items
    .map((item, position) => ({item, position, values: keys.map((keyOf) => keyOf(item))}))
    .sort(compare)
    .map(({item}) => item);
}
