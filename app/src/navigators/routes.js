// Every screen, with its address under /app and who may open it.
import ChangePasswordScreen from "../screens/account/ChangePasswordScreen";
import ForgotPasswordScreen from "../screens/account/ForgotPasswordScreen";
import InvitationScreen from "../screens/account/InvitationScreen";
import SettingsScreen from "../screens/account/SettingsScreen";
import SignInScreen from "../screens/account/SignInScreen";
import WelcomeScreen from "../screens/account/WelcomeScreen";
import ConflictScreen from "../screens/field/ConflictScreen";
import NewProjectScreen from "../screens/field/NewProjectScreen";
import ProjectScreen from "../screens/field/ProjectScreen";
import ProjectsScreen from "../screens/field/ProjectsScreen";
import ReportScreen from "../screens/field/ReportScreen";
import ReportsScreen from "../screens/field/ReportsScreen";
import SendMailScreen from "../screens/field/SendMailScreen";
import SignatureScreen from "../screens/field/SignatureScreen";
import TransferScreen from "../screens/field/TransferScreen";
import InboxScreen from "../screens/office/InboxScreen";
import InboxReportScreen from "../screens/office/InboxReportScreen";
import OfficeProjectScreen from "../screens/office/OfficeProjectScreen";
import OfficeProjectsScreen from "../screens/office/OfficeProjectsScreen";
import StatisticsScreen from "../screens/office/StatisticsScreen";
import UsersScreen from "../screens/office/UsersScreen";

const visitor = ({ phase }) => phase !== "open";
const worker = ({ phase }) => phase === "open";
const member = (account) => worker(account) && !account.isDemo;
const admin = (account) => worker(account) && account.isAdmin;

export const OFFICE_TABS = [
  {
    name: "Inbox",
    path: "office/inbox",
    icon: "file-tray-full",
    component: InboxScreen,
    isFor: admin,
  },
  {
    name: "Statistics",
    path: "office/statistics",
    icon: "bar-chart",
    component: StatisticsScreen,
    isFor: admin,
  },
  {
    name: "OfficeProjects",
    path: "office/projects",
    icon: "folder-open",
    component: OfficeProjectsScreen,
    isFor: admin,
  },
  { name: "Users", path: "office/users", icon: "people", component: UsersScreen, isFor: admin },
];

export const FIELD_TABS = [
  {
    name: "Reports",
    path: "reports",
    icon: "document-text",
    component: ReportsScreen,
    isFor: worker,
  },
  {
    name: "Projects",
    path: "projects",
    icon: "location",
    component: ProjectsScreen,
    isFor: worker,
  },
  {
    name: "Settings",
    path: "settings",
    icon: "settings",
    component: SettingsScreen,
    isFor: worker,
  },
];

export const TABS = [...OFFICE_TABS, ...FIELD_TABS];

export const STACK = [
  { name: "Welcome", path: "welcome", component: WelcomeScreen, isFor: visitor },
  { name: "SignIn", path: "sign-in", component: SignInScreen, isFor: visitor },
  {
    name: "ForgotPassword",
    path: "forgot-password",
    component: ForgotPasswordScreen,
    isFor: visitor,
  },
  { name: "Report", path: "reports/:id", component: ReportScreen, isFor: worker },
  {
    name: "Signature",
    path: "reports/:id/signature",
    component: SignatureScreen,
    isFor: worker,
    isFullScreen: true,
  },
  { name: "SendMail", path: "reports/:id/mail", component: SendMailScreen, isFor: member },
  { name: "Conflict", path: "reports/:id/conflict", component: ConflictScreen, isFor: member },
  { name: "NewProject", path: "projects/new", component: NewProjectScreen, isFor: worker },
  { name: "Project", path: "projects/:id", component: ProjectScreen, isFor: worker },
  { name: "Transfer", path: "transfer", component: TransferScreen, isFor: member },
  {
    name: "ChangePassword",
    path: "settings/password",
    component: ChangePasswordScreen,
    isFor: member,
  },
  { name: "InboxReport", path: "office/inbox/:id", component: InboxReportScreen, isFor: admin },
  {
    name: "OfficeProject",
    path: "office/projects/:id",
    component: OfficeProjectScreen,
    isFor: admin,
  },
  {
    name: "Invitation",
    path: "invite",
    component: InvitationScreen,
    isFor: () => true,
    isFullScreen: true,
  },
];
