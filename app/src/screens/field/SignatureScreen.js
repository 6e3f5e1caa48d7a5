import { formatsFor, totalMinutes, translator } from "@oranota/domain";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { size } from "../../assets/theme";
import Loaded from "../../components/Loaded";
import ReportSummary from "../../components/ReportSummary";
import Screen, { columnStyle } from "../../components/Screen";
import { PhotoGallery } from "../../features/photos";
import { useSubmitOffer } from "../../features/reports";
import { LanguageSwitch, SignatureCard, SigningPanel } from "../../features/signature";
import useAccount from "../../hooks/useAccount";
import useReport from "../../hooks/useReport";

const SignatureScreen = ({ route, navigation }) => {
  const { id } = route.params;
  const { i18n } = useTranslation();
  const { user } = useAccount();
  const [language, setLanguage] = useState(user?.orgLanguage ?? i18n.language);
  const query = useReport(id);
  const t = translator(language);
  const total = query.data && formatsFor(language).duration(totalMinutes(query.data.entries));
  const offerSubmit = useSubmitOffer();
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > Math.max(height, size.dialog);

  // A stroke from the pad's left edge would otherwise swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function finish(report) {
    navigation.popTo("Report", { id });
    offerSubmit(report);
  }

  return (
    <Screen
      title={t("common.field.signature")}
      subtitle={total && t("signature.total", { total })}
      actions={<LanguageSwitch value={language} onChange={setLanguage} />}
      isFullWidth={isSideBySide}
      hasList
    >
      <Loaded query={query}>
        {(report) => (
          <View style={[styles.fill, isSideBySide && styles.sideBySide]}>
            <ScrollView tabIndex={0} style={styles.fill} contentContainerStyle={columnStyle}>
              <ReportSummary
                report={{ ...report, workerName: user?.displayName }}
                language={language}
              />
              <PhotoGallery {...{ report, language }} />
              <SignatureCard report={report} />
            </ScrollView>
            {report.status === "draft" && (
              <SigningPanel {...{ report, language }} isAtSide={isSideBySide} onSigned={finish} />
            )}
          </View>
        )}
      </Loaded>
    </Screen>
  );
};

export default SignatureScreen;

const styles = StyleSheet.create({ fill: { flex: 1 }, sideBySide: { flexDirection: "row" } });
