import { coordinatesOf } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../../assets/theme";
import Card from "../../../components/Card";
import Fact from "../../../components/Fact";
import Note from "../../../components/Note";
import ProjectDocument from "../../../components/ProjectDocument";
import Text from "../../../components/Text";
import Contact from "./Contact";

/** All that stands above a project's reports. */
const ProjectDetails = ({ project }) => {
  const { t } = useTranslation();
  const { status, customerName, address, contacts, documents } = project;
  return (
    <View style={styles.cards}>
      {status === "archived" && <Note text={t("projects.archived")} />}
      <Card>
        <Fact label={t("common.field.customer")} text={customerName} />
        <Fact label={t("common.field.address")} text={address || t("projects.noAddress")} />
        <Fact label={t("projects.position")} text={coordinatesOf(project)} />
      </Card>
      <Card title={t("projects.contacts")}>
        {contacts.map((contact) => (
          <Contact key={contact.id} contact={contact} />
        ))}
        {contacts.length === 0 && <Text kind="detail">{t("projects.noContacts")}</Text>}
      </Card>
      <Card title={t("projects.documents")}>
        {documents.map((document) => (
          <ProjectDocument key={document.id} document={document} />
        ))}
        {documents.length === 0 && <Text kind="detail">{t("projects.noDocuments")}</Text>}
      </Card>
      <Text kind="heading" role="heading" aria-level={2} style={styles.heading}>
        {t("common.tabs.Reports")}
      </Text>
    </View>
  );
};

export default ProjectDetails;

const styles = StyleSheet.create({
  cards: { gap: space.md },
  heading: { marginTop: space.sm },
});
