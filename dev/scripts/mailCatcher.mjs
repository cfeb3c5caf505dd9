import {MailDev} from 'maildev';

/** Starts an SMTP listener on `smtpPort` and its inbox on `inboxPort`, both on loopback. */
export async function startMailCatcher({smtpPort, inboxPort}) {
  const mailCatcher = new MailDev({
    smtp: smtpPort,
    ip: '127.0.0.1',
    web: inboxPort,
    webIp: '127.0.0.1',
    silent: true,
  });
  await mailCatcher.start();
  return mailCatcher;
}
