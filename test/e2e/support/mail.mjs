import {expect} from '@playwright/test';

async function listMails(address, subjectPattern) {
  const response = await fetch(`${process.env.STACK_INBOX_URL}/api/email`);
  return (await response.json()).filter(
    mail =>
      mail.to.some(recipient => recipient.address === address) && subjectPattern.test(mail.subject),
  );
}

/** Returns the latest `{subject, text, html}` that the SMTP listener received for `address`. */
export async function waitForMail(address, subjectPattern = /./) {
  await expect.poll(() => listMails(address, subjectPattern)).not.toEqual([]);
  return (await listMails(address, subjectPattern)).at(-1);
}
