import { LIMITS } from "@oranota/domain";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Note from "../../../components/Note";
import useRuntime from "../../../hooks/useRuntime";
import useDraftValue from "../hooks/useDraftValue";

const FollowedRow = memo(function FollowedRow({ component: Component, list, id, ...props }) {
  const { draft } = props;
  const row = useDraftValue(draft, ({ report }) => report[list].find((each) => each.id === id));
  return (
    row && <Component row={row} onChange={(rowOf) => draft.changeRow(list, id, rowOf)} {...props} />
  );
});

/** A draft's `list` of "entries" or "materials". Each row follows the draft by itself. */
const RowsCard = ({ draft, list, title, addLabel, blankRow, component, propsOf }) => {
  const { t } = useTranslation();
  const { crypto } = useRuntime().services;
  const ids = useDraftValue(draft, ({ report }) => report[list].map(({ id }) => id));
  const [addedId, setAddedId] = useState(null);

  function add() {
    const id = crypto.uuid();
    setAddedId(id);
    draft.addRow(list, blankRow(id));
  }

  return (
    <Card title={title}>
      {ids.map((id, index) => (
        <FollowedRow
          key={id}
          number={index + 1}
          isNew={id === addedId}
          {...{ draft, list, id, component }}
          {...propsOf?.(id)}
        />
      ))}
      {ids.length < LIMITS[list] ? (
        <Button icon="add" label={addLabel} onPress={add} />
      ) : (
        <Note text={t("reports.rowLimit", { max: LIMITS[list] })} />
      )}
    </Card>
  );
};

export default RowsCard;
