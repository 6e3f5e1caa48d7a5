export const PASSWORD = "try-oranota";

const person = (name, displayName, role = "worker") => ({
  email: `${name}@brandt.example`,
  displayName,
  role,
});

export const FIRM_NAME = "Brandt Building Services";
export const OFFICE = person("office", "Katrin Brandt", "admin");
export const FITTERS = [
  person("tomasz", "Tomasz Wróbel"),
  person("giulia", "Giulia Ferri"),
  person("emre", "Emre Yıldız"),
  person("lucas", "Lucas Moreau"),
];
export const NEWCOMER = person("nora", "Nora Vidal");
