export { default as InviteSheet } from "./components/InviteSheet";
export { default as UserList } from "./components/UserList";
