import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import ListRow from "../../../components/ListRow";
import Note from "../../../components/Note";
import Sheet from "../../../components/Sheet";
import useConfirm from "../../../hooks/useConfirm";
import useChangeUser from "../hooks/useChangeUser";
import OpenInvitation from "./OpenInvitation";
import RoleChoice from "./RoleChoice";
import UserBadge from "./UserBadge";

const UserSheet = ({ user, onClose }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const change = useChangeUser(user.id);
  const name = user.displayName;

  async function setRole(role) {
    const question = {
      title: t("users.roleQuestion", { name, role: t(`common.role.${role}`) }),
      message: t(`users.rights.${role}`),
      confirmLabel: t("users.changeRole"),
    };
    if (role !== user.role && (await confirm(question))) change.mutate({ role });
  }

  async function deactivate() {
    const question = {
      title: t("users.deactivateQuestion", { name }),
      message: t("users.deactivateMessage"),
      confirmLabel: t("users.deactivate"),
      isDestructive: true,
    };
    if (await confirm(question)) change.mutate({ active: false });
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <ListRow title={user.email} after={<UserBadge user={user} />} />
      <RoleChoice value={user.role} onChange={setRole} />
      <Note error={change.error} />
      {user.active && user.invited && <OpenInvitation user={user} />}
      <Button
        look={user.active ? "danger" : "tinted"}
        label={t(user.active ? "users.deactivate" : "users.reactivate")}
        isBusy={change.isPending}
        onPress={user.active ? deactivate : () => change.mutate({ active: true })}
      />
    </Sheet>
  );
};

export default UserSheet;
