// Android may end the app while its camera or library is in front. A note of the report outlasts that.
import addPhotos from "./addPhotos";

const NOTE = "pickingPhotosFor";

/** Opens the "camera" or the "library", and gives the picked sources. */
export async function pickPhotos({ meta, camera }, reportId, from, limit) {
  try {
    return await camera.pick(from, { limit, beforeLeaving: () => meta.set(NOTE, reportId) });
  } catch (error) {
    await endPicking({ meta });
    throw error;
  }
}

// A note left behind costs one needless message, which is no reason to fail a photo.
export const endPicking = ({ meta }) => Promise.allSettled([meta.set(NOTE, null)]);

/** After such an end, adds the photos that the system still holds, and says how it went. */
export async function recoverPhotos(parts) {
  const { meta, camera, notices } = parts;
  const reportId = await meta.get(NOTE);
  if (!reportId) return;
  const sources = await camera.leftOver();
  const leftOut = await addPhotos(parts, reportId, sources).finally(() => endPicking(parts));
  const isWhole = sources.length > 0 && leftOut.length === 0;
  await notices.add(isWhole ? "photos.recovered" : "photos.lost", reportId);
}
