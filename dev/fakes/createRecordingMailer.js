const CODE_LINE_PATTERN = /^\d{6}$/m;

/** A mailer that keeps each `{to, subject, text}` in `messages`. */
export function createRecordingMailer() {
  const messages = [];
  const getLastMessage = (email) => messages.findLast(({ to }) => to === email);

  return {
    messages,
    getLastMessage,
    /** Returns the six-digit code in the last message to `email`. */
    getLastCode: (email) => getLastMessage(email)?.text.match(CODE_LINE_PATTERN)?.[0],
    async send(message) {
      messages.push(message);
    },
  };
}
