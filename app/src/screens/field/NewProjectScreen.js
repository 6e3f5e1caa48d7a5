import { projectSchema } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Field from "../../components/Field";
import Screen from "../../components/Screen";
import { showResult } from "../../components/toast";
import { PositionCard, useCreateProject, usePosition } from "../../features/projects";
import useForm from "../../hooks/useForm";
import useLeaveGuard from "../../hooks/useLeaveGuard";

const NewProjectScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const reportId = route.params?.reportId;
  const here = usePosition();
  const form = useForm(projectSchema, {
    name: "",
    customerName: "",
    address: "",
    ...here.position,
  });
  const { release } = useLeaveGuard(form.isDirty);
  const create = useCreateProject(reportId);

  function finish(id) {
    showResult(t("projects.saved"));
    release();
    if (reportId) navigation.popTo("Report", { id: reportId }, { merge: true });
    else navigation.replace("Project", { id });
  }

  function save() {
    const project = form.check();
    if (project) create.mutate(project, { onSuccess: finish });
  }

  const footer = (
    <Button
      look="main"
      label={t("common.save")}
      isBusy={create.isPending || create.isSuccess}
      onPress={save}
    />
  );
  return (
    <Screen title={t("projects.newHere")} footer={footer}>
      <PositionCard {...here} />
      <Card>
        <Field label={t("projects.name")} {...form.field("name")} />
        <Field label={t("projects.customer")} {...form.field("customerName")} />
        <Field label={t("common.field.address")} multiline {...form.field("address")} />
      </Card>
    </Screen>
  );
};

export default NewProjectScreen;
