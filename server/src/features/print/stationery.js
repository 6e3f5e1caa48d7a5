import { formatsFor, translator } from "@oranota/domain";
import { across, paragraph, row, rule } from "../../libs/pdf/blocks.js";
import { UNPRINTABLE } from "../../libs/pdf/fonts.js";
import { COLORS } from "../../libs/pdf/look.js";
import { gap, keptWithNext } from "../../libs/pdf/pages.js";
import { createPaper } from "../../libs/pdf/paper.js";

const TITLE_COLUMNS = across([{}, { width: 170, isRight: true }]);
const FACT_COLUMNS = across([{ width: 110 }, {}]);
const FOOTER_COLUMNS = across([{}, { width: 90, isRight: true }]);

/** What the report and the timesheet share: the firm's head, a title with facts, and the footer. */
export function createStationery({ firm, language, title, subtitle }) {
  const t = translator(language);
  const name = `${title} ${subtitle}`.trim();
  const paper = createPaper({ title: name, author: firm, language });

  /** `facts` are [label, value]. Those without a value are left out. */
  const opening = (facts) => [
    ...paragraph(paper, firm, "firm"),
    gap(6),
    ...rule(paper, COLORS.accent, 1.5),
    gap(20),
    ...row(paper, TITLE_COLUMNS, [{ title }, { heading: subtitle }]),
    gap(8),
    ...facts
      .filter(([, value]) => value)
      .flatMap(([label, value]) => [
        gap(3),
        ...row(paper, FACT_COLUMNS, [{ detail: label }, value]),
      ]),
  ];

  const legend = () => [
    ...keptWithNext([gap(16)]),
    ...paragraph(paper, t("print.unprintable", { sign: UNPRINTABLE }), "detail"),
  ];

  const footer = (names) => (page, pages) => {
    const cells = [names.filter(Boolean).join(" · "), t("print.page", { page, pages })];
    return [...rule(paper), gap(5), ...row(paper, FOOTER_COLUMNS, cells, "detail")];
  };

  return {
    paper,
    t,
    formats: formatsFor(language),
    opening,

    /** A heading above `blocks`, or nothing if there are none. */
    section: (heading, blocks) =>
      blocks.length > 0
        ? [...keptWithNext([gap(20), ...paragraph(paper, heading, "heading"), gap(4)]), ...blocks]
        : [],

    /** Yields pages that are numbered by themselves. Their footer names the `part`, if any. */
    print: (blocks, part) =>
      paper.print(
        paper.hasUnprintable() ? [...blocks, ...legend()] : blocks,
        footer([firm, name, part]),
      ),
  };
}
