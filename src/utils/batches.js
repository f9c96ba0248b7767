export const splitIntoBatches = (items, batchSize) =>
  Array.from({length: Math.ceil(items.length / batchSize)}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );

/** Awaits handlePage for each page. readPage(cursor) resolves to a page with its nextCursor. */
export const forEachPage = async (readPage, handlePage) => {
  let cursor = null;
  do {
    const page = await readPage(cursor);
    await handlePage(page);
    cursor = page.nextCursor;
  } while (cursor !== null);
};
