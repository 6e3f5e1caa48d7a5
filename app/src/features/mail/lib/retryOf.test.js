import retryOf from "./retryOf";

const [a, b, c] = ["a@example.org", "b@example.org", "c@example.org"];
const failed = { id: "1", state: "failed", recipients: [a, b, c], message: "Hello" };

test("a mail that reached nobody is retried to everybody", () => {
  expect(retryOf([failed], "1")).toEqual({ recipients: `${a}, ${b}, ${c}`, message: "Hello" });
});

test("nobody who got it, or whom a later mail names, gets it again", () => {
  const mails = [
    { ...failed, refusedRecipients: [b, c] },
    { id: "2", state: "queued", recipients: [b] },
  ];
  expect(retryOf(mails, "1").recipients).toBe(c);
  expect(retryOf([...mails, { id: "3", state: "sent", recipients: [c] }], "1")).toBeNull();
});

test("a mail that the server may hold unconfirmed is never made anew", () => {
  expect(retryOf([{ ...failed, item: "report/1" }], "1")).toBeNull();
});
