import { localTimestamp, sign, submit } from "@oranota/domain";
import { openStore } from "../store/store.js";
import { createSyncEngine } from "../sync/engine.js";
import { createMedia } from "../sync/media.js";
import { createVoice } from "../voice/voice.js";
import { createApi } from "./api.js";

/** Opens all that belongs to one account, or to the demo, which has no `api` and no `sync`. */
export async function openWorkspace(services, account, { onUser, onEnded, onContact }) {
  const { isDemo = false } = account;
  const store = await openStore(services, account.workspace, { isLocalOnly: isDemo });
  // A former admin's device keeps nothing of the office's pages.
  const noteUser = (user) =>
    Promise.allSettled([onUser(user), user.role !== "admin" && store.officePages.clear()]);
  const api = isDemo ? null : createApi(services, account, { onUser: noteUser, onEnded });
  const sync = api && createSyncEngine({ ...services, store, api, onContact });
  const media = createMedia({ ...services, store, api });
  const voice = createVoice({ ...services, store, media, workspace: account.workspace });
  const { db, reports, projects, mails, outbox, refusals, officePages, notices, meta, files } =
    store;

  return {
    ...{ isDemo, api, sync, media, files, projects, mails, outbox, officePages, notices, meta },
    voice,
    subscribe: db.subscribe,

    reports: {
      ...reports,
      /** `image` is the bytes of a PNG, and `shown` the report as the signer saw it. */
      async sign(id, { signerName, image, shown }) {
        await voice.settle(id);
        return reports.addFile(
          id,
          { kind: "signature", bytes: image, mimeType: "image/png" },
          {
            rule: (report, attachment, now) =>
              sign(report, {
                id: services.crypto.uuid(),
                signerName,
                signedAt: localTimestamp(now),
                attachment,
                shown,
              }),
          },
        );
      },
      async submit(id) {
        await voice.settle(id);
        return reports.change(id, submit);
      },
      async remove(id) {
        // A take that a full disk holds up must not keep the user from making room.
        await Promise.allSettled([voice.settle(id)]);
        return reports.remove(id);
      },
    },

    refusals: {
      ...refusals,
      async keepOwn(id) {
        await media.fetchWhatExists((await reports.get(id))?.attachments ?? []);
        return refusals.keepOwn(id);
      },
    },

    /** Ends all work, closes the database, and says whether anything in it exists only here. */
    async close() {
      const stopped = sync?.stop();
      api?.close();
      await Promise.all([stopped, voice.close()]);
      // If it cannot be counted, it is kept.
      const counts = await outbox.countOnlyHere().catch(() => null);
      await Promise.allSettled([db.close()]);
      return !counts || counts.reports + counts.projects > 0;
    },
  };
}
