import { Refusal } from "@oranota/domain";
import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { showResult } from "../../../components/toast";

const useCopyLink = () => {
  const { t } = useTranslation();
  return useMutation({
    async mutationFn({ invitationUrl }) {
      if (!(await setStringAsync(invitationUrl))) throw new Refusal("COPY_FAILED");
    },
    onSuccess: () => showResult(t("users.linkCopied")),
  });
};

export default useCopyLink;
