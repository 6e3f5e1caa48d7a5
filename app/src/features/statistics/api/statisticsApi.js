export const statisticsRequest = ({ from, to }) => ({
  url: "/admin/statistics",
  params: { from, to },
  expects: "byWeek",
});
