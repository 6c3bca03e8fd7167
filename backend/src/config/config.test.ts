import { expect, test } from "vitest";
import { readConfig } from "./config";

test("with no settings it stays on loopback, and empty ones count as absent", () => {
  expect(readConfig({ PORT: "", PUBLIC_URL: " " })).toMatchObject({
    production: false,
    host: "localhost",
    port: 8080,
  });
});

test.each([
  ["https://Rooms.example.com/", "https://rooms.example.com"],
  ["http://localhost:8080", "http://localhost:8080"],
])("PUBLIC_URL %s means production", (given, publicUrl) => {
  expect(readConfig({ PUBLIC_URL: given })).toMatchObject({ production: true, publicUrl });
});

test.each([
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["PORT", "-1"],
  ["PUBLIC_URL", "rooms.example.com"],
  ["PUBLIC_URL", "http://rooms.example.com"],
  ["PUBLIC_URL", "https://example.com/rooms"],
  ["DATABASE_URL", "mysql://user:secret@host/name"],
  ["SMTP_URL", "mail.example.com"],
  ["TRUSTED_PROXIES", "true"],
  ["LOG_LEVEL", "loud"],
])("%s=%s is refused in one line that names the setting, not its value", (name, value) => {
  const read = () => readConfig({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must [^\\n]+\\.$`));
  expect(read).not.toThrow(/secret/);
});
