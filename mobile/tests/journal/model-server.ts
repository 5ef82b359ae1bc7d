const iso = (time) => new Date(time).toISOString();

export function entryOf(fields) {
  const createdAt = fields.createdAt ?? '2027-01-01T09:00:00.000Z';
  const blank = { answerId: null, passageId: null, text: '', mood: null, tags: [], answer: null };
  const id = require('node:crypto').randomUUID();
  return { id, kind: 'note', ...blank, deleted: false, updatedAt: createdAt, ...fields, createdAt };
}

/** The server's rules for one account: clamped times, repeats, the last write wins, pages. */
export function modelServer({ now = () => Date.now(), pageSize = 200 } = {}) {
  const rows = new Map();
  const earlyWrites = new Set();
  let revision = 0;
  const clamped = (moment) => iso(Math.min(Date.parse(moment), now()));
  const rank = (entry) => [entry.updatedAt, Number(entry.deleted), entry.text].join(' ');

  const write = (entry, dated = entry.updatedAt) => {
    const held = rows.get(entry.id)?.entry;
    const mark = entry.id + rank({ ...entry, updatedAt: dated });
    if (earlyWrites.has(mark)) {
      rows.set(entry.id, { entry: held, revision: ++revision });
      return { ...structuredClone(held), updatedAt: [held.updatedAt, dated].sort()[1] };
    }
    if (!held || rank(entry) > rank(held)) {
      rows.set(entry.id, { entry, revision: ++revision });
      if (dated > entry.updatedAt) earlyWrites.add(mark);
    }
    return structuredClone(rows.get(entry.id).entry);
  };

  return {
    write,
    entries: () => [...rows.values()].map(({ entry }) => entry).filter(({ deleted }) => !deleted),
    api: {
      async putEntry(id, input) {
        const times = { createdAt: clamped(input.createdAt), updatedAt: clamped(input.updatedAt) };
        const answer = rows.get(id)?.entry.answer ?? null;
        return write(entryOf({ ...structuredClone(input), ...times, id, answer }), input.updatedAt);
      },
      async deleteEntry(id, updatedAt) {
        return write(entryOf({ id, deleted: true, createdAt: clamped(updatedAt) }), updatedAt);
      },
      async journal(since) {
        const changed = [...rows.values()]
          .filter((row) => row.revision > Number(since))
          .sort((a, b) => a.revision - b.revision);
        const page = changed.slice(0, pageSize);
        return {
          entries: structuredClone(page.map(({ entry }) => entry)),
          cursor: String(page.at(-1)?.revision ?? revision),
          more: changed.length > pageSize,
        };
      },
    },
  };
}
