import { inviteUserSchema } from "@oranota/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import Field from "../../../components/Field";
import FormSheet from "../../../components/FormSheet";
import Sheet from "../../../components/Sheet";
import useForm from "../../../hooks/useForm";
import useCopyLink from "../hooks/useCopyLink";
import useInviteUser from "../hooks/useInviteUser";
import Invitation from "./Invitation";
import RoleChoice from "./RoleChoice";

const InviteSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const form = useForm(inviteUserSchema, { displayName: "", email: "", role: "worker" });
  const inviting = useInviteUser();
  const copy = useCopyLink();
  const [invitation, setInvitation] = useState(null);

  return invitation ? (
    <Sheet title={invitation.user.displayName} onClose={onClose}>
      <Invitation invitation={invitation} wasToBeMailed />
      <Button
        label={t("users.copyLink")}
        icon="copy-outline"
        onPress={() => copy.mutate(invitation)}
      />
      <Button look="main" label={t("common.done")} onPress={onClose} />
    </Sheet>
  ) : (
    <FormSheet
      title={t("users.invite")}
      form={form}
      saving={inviting}
      saveLabel={t("users.sendInvitation")}
      refusedFields={{ EMAIL_TAKEN: "email" }}
      onSaved={setInvitation}
      onClose={onClose}
    >
      {(field) => (
        <>
          <Field
            label={t("common.field.name")}
            autoCapitalize="words"
            autoComplete="off"
            {...field("displayName")}
          />
          <Field
            label={t("common.field.email")}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            {...field("email")}
          />
          <RoleChoice value={form.values.role} onChange={(role) => form.set("role", role)} />
        </>
      )}
    </FormSheet>
  );
};

export default InviteSheet;
