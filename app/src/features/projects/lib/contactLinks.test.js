import { callLink, mailLink } from "./contactLinks";

test.each([
  ["0561 / 12 34-56", "tel:0561123456"],
  ["(0561) 123456", "tel:0561123456"],
  ["+49 (0)561 123456", "tel:+49561123456"],
  ["(+48) 22 123\u201145\u00a067", "tel:+48221234567"],
  ["Tél. 01.23.45.67.89", "tel:0123456789"],
  ["0561 123456 ext. 12", "tel:0561123456"],
  ["0561 123456, 0170 998877", "tel:0561123456"],
  ["ask at the gate", null],
])("%s dials %s", (phone, link) => expect(callLink(phone)).toBe(link));

test("an address cannot add fields to the mail", () => {
  expect(mailLink("a?cc=b&c@example.org")).toBe("mailto:a%3Fcc%3Db%26c@example.org");
});
