import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { smtpMail } from "./smtp-mail";

const MESSAGE = {
  to: "ana@example.com",
  subject: "Société’s briefing",
  text: "Good morning",
  html: "<p>Good morning</p>",
};
// The local server's certificate is self-signed.
const ANY_CERTIFICATE = "?tls.rejectUnauthorized=false";

async function startSmtp({ query = ANY_CERTIFICATE, ...options } = {}) {
  const received = [];
  const logins = [];
  const server = new SMTPServer({
    logger: false,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _, done) {
      logins.push([username, password]);
      done(null, { user: username });
    },
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      received.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
    ...options,
  });
  server.on("error", () => undefined);
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close());
  const scheme = options.secure ? "smtps" : "smtp";
  const url = `${scheme}://news%40example.com:p%2Fss@127.0.0.1:${server.server.address().port}${query}`;
  return { mail: smtpMail({ url, from: "Dawnwatch <news@example.com>" }), received, logins };
}

test.each([
  ["STARTTLS", false],
  ["TLS", true],
])("a message arrives whole over %s", async (_, secure) => {
  const { mail, received, logins } = await startSmtp({ secure });
  await mail.send({
    ...MESSAGE,
    messageId: "<edition-1@example.com>",
    headers: { "List-Unsubscribe": "<https://example.com/stop>" },
  });
  expect(logins).toEqual([["news@example.com", "p/ss"]]);
  expect(received).toMatchObject([
    {
      recipients: [MESSAGE.to],
      from: { value: [{ name: "Dawnwatch", address: "news@example.com" }] },
      subject: MESSAGE.subject,
      text: MESSAGE.text,
      html: MESSAGE.html,
      messageId: "<edition-1@example.com>",
    },
  ]);
  expect(received[0].headers.get("list").unsubscribe.url).toBe("https://example.com/stop");
});

test("a line break in a subject adds no header and no recipient", async () => {
  const { mail, received } = await startSmtp();
  await mail.send({ ...MESSAGE, subject: "News\r\nBcc: other@example.com" });
  expect(received[0].recipients).toEqual([MESSAGE.to]);
  expect(received[0].headers.has("bcc")).toBe(false);
});

test("a refused recipient fails the send", async () => {
  const { mail } = await startSmtp({
    onRcptTo: (_to, _session, done) => done(new Error("No such user")),
  });
  await expect(mail.send(MESSAGE)).rejects.toThrow("No such user");
});

test.each([
  ["offers no encryption", { disabledCommands: ["STARTTLS"], allowInsecureAuth: true }, /STARTTLS/],
  ["has an untrusted certificate", { query: "" }, /certificate/],
])("a server that %s gets neither the password nor the mail", async (_, options, cause) => {
  const { mail, received, logins } = await startSmtp(options);
  await expect(mail.send(MESSAGE)).rejects.toThrow(cause);
  expect([...logins, ...received]).toEqual([]);
});
