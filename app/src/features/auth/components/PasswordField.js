import { useState } from "react";
import { useTranslation } from "react-i18next";
import { colors } from "../../../assets/theme";
import Field from "../../../components/Field";
import IconButton from "../../../components/IconButton";

/** For one that `isNew`, a password manager suggests a password and does not fill in the old one. */
const PasswordField = ({ isNew = false, ...props }) => {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const eye = (
    <IconButton
      icon={isShown ? "eye-off-outline" : "eye-outline"}
      label={t(isShown ? "auth.hidePassword" : "auth.showPassword")}
      color={colors.muted}
      onPress={() => setIsShown(!isShown)}
    />
  );
  return (
    <Field
      label={t(isNew ? "auth.newPassword" : "auth.password")}
      hint={isNew && t("errors.PASSWORD_TOO_SHORT")}
      secureTextEntry={!isShown}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      after={eye}
      {...props}
    />
  );
};

export default PasswordField;
