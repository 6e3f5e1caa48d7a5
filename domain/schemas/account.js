import { z } from "zod";
import { LIMITS } from "../limits.js";
import {
  emailField,
  languageField,
  newPasswordField,
  passwordField,
  requiredLine,
} from "./fields.js";

export const ROLES = ["worker", "admin"];

const displayName = requiredLine(LIMITS.name);
const role = z.enum(ROLES);

export const signInSchema = z.object({ email: emailField, password: passwordField });

export const acceptInvitationSchema = z.object({
  code: requiredLine(200),
  password: newPasswordField,
});

export const forgotPasswordSchema = z.object({ email: emailField });

export const changePasswordSchema = z.object({
  currentPassword: passwordField,
  password: newPasswordField,
});

export const profileSchema = z.object({ displayName, language: languageField }).partial();

export const inviteUserSchema = z.object({ email: emailField, displayName, role });

export const userChangeSchema = z.object({ role, active: z.boolean() }).partial();
