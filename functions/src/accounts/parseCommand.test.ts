import { parseCommand } from "./parseCommand";

describe("parseCommand", () => {
  it("returns the action and its options, with the email in lower case", () => {
    const args = "change-role --project demo --email Sam@Example.com --role admin".split(" ");
    expect(parseCommand(args)).toEqual({
      action: "change-role",
      project: "demo",
      email: "sam@example.com",
      role: "admin",
    });
  });

  it.each([[[]], [["--help"]], [["disable", "-h"]]])("asks for the usage text on %j", (args) => {
    expect(parseCommand(args)).toBeNull();
  });

  it.each([
    ["remove --project demo", 'Unknown command "remove"'],
    ["disable --email sam@example.com", "disable requires --project."],
    ["disable --project demo", "disable requires --email."],
    ["disable --project demo --email sam", "--email: Invalid email address"],
    ["enable --project demo --email sam@example.com --role admin", "enable does not take --role."],
    ["change-role --project demo --email sam@example.com --role owner", '"admin"|"driver"'],
    ["create-fleet --project demo --name Acme Freight", 'Unexpected argument "Freight"'],
    ["create-fleet --project demo --name Acme --fleet a/b", "--fleet: expected 1 to 128"],
    ["create-user --project demo --password secret", "Unknown option '--password'"],
  ])("rejects %s", (commandLine, expectedMessage) => {
    expect(() => parseCommand(commandLine.split(" "))).toThrow(expectedMessage);
  });
});
