import {readFile} from 'node:fs/promises';
import {waitUntil} from './waitUntil';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  code: string | null;
}

/** Returns what dev/mail_sink.py has received for `recipient`, oldest first. */
async function readMail(
  mailboxFile: string,
  recipient: string,
): Promise<Mail[]> {
  const lines = (await readFile(mailboxFile, 'utf8')).split('\n').slice(0, -1);
  return lines
    .map((line): Mail => JSON.parse(line))
    .filter(mail => mail.to === recipient);
}

/** Waits for the message at `index`, counted from the recipient's first. */
export function waitForMail(
  mailboxFile: string,
  recipient: string,
  index = 0,
): Promise<Mail> {
  return waitUntil(`mail ${index} to ${recipient}`, async () =>
    (await readMail(mailboxFile, recipient)).at(index),
  );
}
