/** A mailer that prints each message, so that a developer reads codes and invitations in the terminal. */
export function createTerminalMailer() {
  return {
    async send({ to, subject, text }) {
      console.log(`\n--- Mail to ${to} ---\nSubject: ${subject}\n\n${text}\n--- End of mail ---\n`);
    },
  };
}
