import { useState } from "react";

/** The way through the pages of a list. Another `filter` starts at the first page again. */
const usePaging = (filter) => {
  const key = JSON.stringify(filter);
  const [trail, setTrail] = useState({ key, cursors: [] });
  if (trail.key !== key) setTrail({ key, cursors: [] });
  const { cursors } = trail;
  return {
    cursor: cursors.at(-1),
    number: cursors.length + 1,
    forward: (cursor) => setTrail({ key, cursors: [...cursors, cursor] }),
    back: () => setTrail({ key, cursors: cursors.slice(0, -1) }),
  };
};

export default usePaging;
