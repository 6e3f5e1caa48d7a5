/**
 * The new mail that makes up for a failed one: to those who did not get it and whom no later mail
 * names. Null if there is none, and for a mail with an outbox `item`, which the server may hold unseen.
 */
export default function retryOf(mails, id) {
  const place = mails.findIndex((mail) => mail.id === id);
  const { state, item, recipients, refusedRecipients, message } = mails[place] ?? {};
  if (state !== "failed" || item) return null;
  const namedLater = mails.slice(place + 1).flatMap((mail) => mail.recipients);
  const missed = (refusedRecipients?.length ? refusedRecipients : recipients).filter(
    (address) => !namedLater.includes(address),
  );
  return missed.length > 0 ? { recipients: missed.join(", "), message } : null;
}
