import { matchesSearch } from "@oranota/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors } from "../assets/theme";
import Button from "./Button";
import Icon from "./Icon";
import ListRow from "./ListRow";
import PressField from "./PressField";
import SearchField from "./SearchField";
import Sheet from "./Sheet";
import Text from "./Text";

const SEARCH_FROM = 8;
const MOST_SHOWN = 40;

const Options = ({ options, value, emptyText, onChoose }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const found = options.filter(({ label, detail }) => matchesSearch(search, [label, detail]));
  return (
    <>
      {options.length >= SEARCH_FROM && <SearchField value={search} onChangeText={setSearch} />}
      <View>
        {found.slice(0, MOST_SHOWN).map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            detail={option.detail}
            aria-pressed={option.value === value}
            after={option.value === value && <Icon name="checkmark" color={colors.accent} />}
            onPress={() => onChoose(option.value)}
          />
        ))}
      </View>
      {found.length === 0 && <Text kind="detail">{search ? t("common.noMatch") : emptyText}</Text>}
      {found.length > MOST_SHOWN && <Text kind="detail">{t("common.searchForMore")}</Text>}
    </>
  );
};

/**
 * A choice of one among many `options`, each `{ value, label, detail }`, made in a sheet. `action` is
 * the props of one more button there. `text` names a value that is no longer among the options.
 */
const ChoiceField = ({ options, value, text, emptyText, action, onChange, ...field }) => {
  const [isOpen, setIsOpen] = useState(false);
  const closeAnd = (next) => (argument) => {
    setIsOpen(false);
    next?.(argument);
  };
  return (
    <>
      <PressField
        text={options.find((option) => option.value === value)?.label ?? text}
        onPress={() => setIsOpen(true)}
        {...field}
      />
      {isOpen && (
        <Sheet title={field.label} isTall={options.length >= SEARCH_FROM} onClose={closeAnd()}>
          {action && <Button {...action} onPress={closeAnd(action.onPress)} />}
          <Options {...{ options, value, emptyText }} onChoose={closeAnd(onChange)} />
        </Sheet>
      )}
    </>
  );
};

export default ChoiceField;
