import useIsWide from "../hooks/useIsWide";
import Card from "./Card";
import Table from "./Table";

/** Rows to open: a `Table` on a wide screen, else cards that hold `renderCard(row)`. */
const Records = ({ renderCard, ...table }) =>
  useIsWide() ? (
    <Table {...table} />
  ) : (
    table.rows.map((row) => (
      <Card key={row.id} onPress={() => table.onOpen(row)}>
        {renderCard(row)}
      </Card>
    ))
  );

export default Records;
