import { isHandedIn } from "@oranota/domain";
import { useMutation } from "@tanstack/react-query";
import useWorkspace from "../../../hooks/useWorkspace";

/** Queues a mail of the report, after submitting one that is only signed. */
const useSendMail = (report) => {
  const { reports, mails } = useWorkspace();
  return useMutation({
    async mutationFn(mail) {
      if (!isHandedIn(report)) await reports.submit(report.id);
      await mails.queue(report.id, mail);
    },
  });
};

export default useSendMail;
