export const storedItems = new Map();
let refusesWrites = false;

export function refuseStorageWrites(refuse) {
  refusesWrites = refuse;
}

async function change(work) {
  if (refusesWrites) throw new Error('Failed to write manifest file');
  work();
}

export default {
  getItem: async key => storedItems.get(key) ?? null,
  getAllKeys: async () => [...storedItems.keys()],
  setItem: (key, value) => change(() => storedItems.set(key, value)),
  removeItem: key => change(() => storedItems.delete(key)),
  multiRemove: keys => change(() => keys.forEach(key => storedItems.delete(key))),
};
