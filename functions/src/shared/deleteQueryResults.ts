import type { Query } from "firebase-admin/firestore";

const BATCH_SIZE = 400;

export async function deleteQueryResults(query: Query): Promise<void> {
  const pageQuery = query.select().limit(BATCH_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    const batch = query.firestore.batch();
    for (const snapshot of page.docs) batch.delete(snapshot.ref);
    await batch.commit();
  }
}
