import { useState } from "react";
import { useTranslation } from "react-i18next";
import { colors } from "../../../assets/theme";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import ListRow from "../../../components/ListRow";
import useRuntime from "../../../hooks/useRuntime";
import useRemoveContact from "../hooks/useRemoveContact";
import ContactSheet from "./ContactSheet";
import DeletableRow from "./DeletableRow";

const ProjectContacts = ({ project }) => {
  const { t } = useTranslation();
  const { crypto } = useRuntime().services;
  const [edited, setEdited] = useState(null);
  const remove = useRemoveContact();
  return (
    <Card title={t("projects.contacts")}>
      {project.contacts.map((contact) => (
        <DeletableRow key={contact.id} name={contact.name} onDelete={() => remove.mutate(contact)}>
          <ListRow
            title={contact.name}
            detail={[contact.role, contact.phone, contact.email].filter(Boolean).join("\n")}
            after={<Icon name="create-outline" color={colors.muted} />}
            onPress={() => setEdited(contact)}
          />
        </DeletableRow>
      ))}
      <Button
        label={t("officeProjects.contacts.add")}
        icon="add"
        onPress={() => setEdited({ id: crypto.uuid(), projectId: project.id })}
      />
      {edited && <ContactSheet contact={edited} onClose={() => setEdited(null)} />}
    </Card>
  );
};

export default ProjectContacts;
