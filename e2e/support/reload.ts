import type { Page } from '@playwright/test';

/** Reloads once the device's storage is written, which a person never outruns. */
export async function reloadWhenStored(page: Page) {
  await page.evaluate(async () => {
    const resultOf = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => {
        request.onsuccess = () => resolve(request.result);
      });
    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name!));
      // A read waits for the writes that were begun before it.
      for (const store of database.objectStoreNames)
        await resultOf(database.transaction(store).objectStore(store).count());
      database.close();
    }
  });
  await page.reload();
}
