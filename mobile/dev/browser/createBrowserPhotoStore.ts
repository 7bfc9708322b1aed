import type { PhotoStore } from "@/shared/services/photoStore";

function getKey(userId: string, localPath: string): string {
  return `${location.origin}/progress-photos/${userId}/${localPath}`;
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.readAsDataURL(blob);
  });
}

/** Keeps photos in Cache Storage, which survives a reload, and in memory, because `getPhotoUri` is synchronous. */
export function createBrowserPhotoStore(): PhotoStore {
  const dataUrlsByKey = new Map<string, string>();
  let isLoaded = false;

  async function loadCache(): Promise<Cache> {
    const cache = await caches.open("progress-photos");
    const reads = (await cache.keys()).map(async ({ url }) => {
      const response = await cache.match(url);
      if (response) dataUrlsByKey.set(url, await response.text());
    });
    await Promise.all(reads);
    isLoaded = true;
    return cache;
  }
  const loadedCache = loadCache();

  function getDataUrl(userId: string, localPath: string): string {
    const dataUrl = dataUrlsByKey.get(getKey(userId, localPath));
    if (dataUrl === undefined) throw new Error(`File ${localPath} does not exist`);
    return dataUrl;
  }

  return {
    putPhoto: async (userId, localPath, sourceUri) => {
      const dataUrl = await readDataUrl(await (await fetch(sourceUri)).blob());
      await (await loadedCache).put(getKey(userId, localPath), new Response(dataUrl));
      dataUrlsByKey.set(getKey(userId, localPath), dataUrl);
    },
    getPhoto: async (userId, localPath) => getDataUrl(userId, localPath).replace(/^[^,]*,/, ""),
    getPhotoBytes: async (userId, localPath) => (await fetch(getDataUrl(userId, localPath))).bytes(),
    getPhotoUri: (userId, localPath) => dataUrlsByKey.get(getKey(userId, localPath)) ?? "data:,",
    hasPhoto: (userId, localPath) => !isLoaded || dataUrlsByKey.has(getKey(userId, localPath)),
    listPhotos: async userId => {
      await loadedCache;
      const prefix = getKey(userId, "");
      return [...dataUrlsByKey.keys()].filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    },
    deletePhoto: async (userId, localPath) => {
      await (await loadedCache).delete(getKey(userId, localPath));
      dataUrlsByKey.delete(getKey(userId, localPath));
    },
  };
}
