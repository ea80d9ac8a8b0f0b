/** The paths of all documents whose id or content holds `text`. */
export async function documentsHolding({ ctx }, text) {
  const snapshots = await Promise.all((await ctx.db.listCollections()).map((all) => all.get()));
  return snapshots
    .flatMap((snapshot) => snapshot.docs)
    .filter((doc) => JSON.stringify([doc.id, doc.data()]).includes(text))
    .map((doc) => doc.ref.path);
}
