import { LIMITS, Refusal } from "@oranota/domain";
import { onStorage } from "../store/database.js";

const without = (names, name) => names.filter((other) => other !== name);

/** Keeps track of the workspaces on this device. */
export function createShelf(services, device) {
  async function removeDiscarded() {
    for (const name of device.get().discarded) {
      await onStorage(async () => {
        await services.databases.remove(name);
        await services.files(name).removeAll();
      });
      await device.update(({ discarded }) => ({ discarded: without(discarded, name) }));
    }
  }

  return {
    removeDiscarded,

    /** By address and not by user id, which changes when a restored server invites the user again. */
    async nameFor(server, email) {
      const hash = await services.crypto.sha256(new TextEncoder().encode(`${server} ${email}`));
      return `account-${hash.slice(0, 24)}`;
    },

    async add(name) {
      await removeDiscarded();
      await device.update(({ workspaces }) => {
        const others = without(workspaces, name);
        if (others.length >= LIMITS.workspacesPerDevice) throw new Refusal("TOO_MANY_ACCOUNTS");
        return { workspaces: [...others, name] };
      });
    },

    /** Notes the decision first, so that a removal which is cut short is finished at the next start. */
    async discard(name, alongside) {
      await device.update((record) => ({
        ...alongside(record),
        workspaces: without(record.workspaces, name),
        discarded: [...record.discarded, name],
      }));
      await Promise.allSettled([removeDiscarded()]);
    },
  };
}
